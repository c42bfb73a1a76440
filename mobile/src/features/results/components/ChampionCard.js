import { formatPoints } from '@feltnight/domain/common';
import { describeChampions, describePlayerRecord } from '@feltnight/domain/standings';
import { View } from 'react-native';
import { Fill, HeroCard, Icon, Row, Text } from '../../../components/index.js';
import { createStyles, radii } from '../../../theme/index.js';

export function TrophyMedal({ size }) {
  return (
    <View style={[useStyles().medal, { width: size, height: size }]}>
      <Icon name="trophy" size={size * 0.58} color="onPrimary" />
    </View>
  );
}

/** `champions` are one or more standings rows of the ended `league`. */
export function ChampionCard({ champions, league }) {
  const [row] = champions;
  const record = champions.length === 1 ? ` · ${describePlayerRecord(row)}` : '';
  return (
    <HeroCard>
      <Row>
        <TrophyMedal size={56} />
        <Fill>
          <Text variant="heading" color="onDark">
            {describeChampions(champions, league)}
          </Text>
          <Text variant="caption" color="onDarkSecondary">
            {formatPoints(row.points)} pts{record}
          </Text>
        </Fill>
      </Row>
    </HeroCard>
  );
}

const useStyles = createStyles((colors) => ({
  medal: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
