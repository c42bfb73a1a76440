import { formatDate } from '@feltnight/domain/common';
import { View } from 'react-native';
import { createStyles, radii } from '../theme/index.js';
import { Text } from './Text.js';

export function DateTile({ epochMs }) {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Text variant="label" size={11} weight={700} color="accent" maxFontSizeMultiplier={1.2}>
        {formatDate(epochMs, 'month')}
      </Text>
      <Text variant="heading" size={20}>
        {formatDate(epochMs, 'dayOfMonth')}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    width: 48,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.raised,
  },
}));
