import { HOUSE_RULES_QUERY } from '@feltnight/api/queries';
import { formatCount, formatDate } from '@feltnight/domain/common';
import { useQuery } from '@feltnight/state';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import {
  Button,
  Card,
  EmptyState,
  Fill,
  HeroCard,
  HeroTitle,
  QueryState,
  Row,
  ScreenContent,
  Text,
} from '../../../components/index.js';
import { createStyles, radii, spacing } from '../../../theme/index.js';
import { MemberScreen } from '../components/MemberScreen.js';

function RuleCard({ rule: { title, text }, ruleNumber }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Row>
        <View style={styles.numberTile}>
          <Text variant="strong" color="accent">
            {ruleNumber}
          </Text>
        </View>
        <Fill>
          <Text role="heading" variant="heading">
            {title}
          </Text>
        </Fill>
      </Row>
      <Text selectable color="textSecondary">
        {text}
      </Text>
    </Card>
  );
}

function RuleList({ clubId, houseRules }) {
  const navigation = useNavigation();
  if (!houseRules?.rules.length) {
    return (
      <EmptyState
        icon="gavel"
        title="No house rules yet"
        message="An organiser can write them in the web console."
      >
        <Button
          label="Ask in Chat"
          icon="forum"
          onPress={() => navigation.popTo('Club', { clubId, screen: 'Chat' })}
        />
      </EmptyState>
    );
  }
  const { rules, updatedAt } = houseRules;
  return (
    <>
      <HeroCard>
        <HeroTitle title="How we play" />
        <Text variant="small" color="onDarkSecondary">
          {formatCount(rules.length, 'rule')} · Updated {formatDate(updatedAt)}
        </Text>
      </HeroCard>
      {rules.map((rule, index) => (
        <RuleCard key={index} rule={rule} ruleNumber={index + 1} />
      ))}
    </>
  );
}

function ClubRules({ clubId }) {
  return (
    <QueryState query={useQuery(HOUSE_RULES_QUERY, { clubId })} skeletonRows={[110, 120, 120]}>
      {(houseRules) => (
        <ScreenContent>
          <RuleList clubId={clubId} houseRules={houseRules} />
        </ScreenContent>
      )}
    </QueryState>
  );
}

export function HouseRulesScreen({ route }) {
  const { clubId } = route.params;
  return (
    <MemberScreen clubId={clubId} title="House rules">
      <ClubRules clubId={clubId} />
    </MemberScreen>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: spacing.sm },
  numberTile: {
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: colors.accentTint,
  },
}));
