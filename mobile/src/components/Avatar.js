import { getAvatarColor, getClubEmblem, getInitial } from '@feltnight/theme';
import { View } from 'react-native';
import { createStyles, radii } from '../theme/index.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

export function Avatar({ displayName, size = 36, style }) {
  const styles = useStyles();
  const shape = { width: size, height: size, backgroundColor: getAvatarColor(displayName) };
  return (
    <View aria-hidden style={[styles.center, styles.circle, shape, style]}>
      <Text weight={700} size={Math.round(size * 0.42)} color="onPrimary" allowFontScaling={false}>
        {getInitial(displayName)}
      </Text>
    </View>
  );
}

export function ClubEmblem({ clubId, size = 48 }) {
  const styles = useStyles();
  const { suit, color } = getClubEmblem(clubId);
  return (
    <View
      style={[styles.center, styles.emblem, { width: size, height: size, backgroundColor: color }]}
    >
      <Icon name={`cards-${suit}`} size={size * 0.55} color="onDark" />
    </View>
  );
}

/** An icon on a tinted square. `tone` is `accent`, `success`, `warning` or `danger`. */
export function IconTile({ icon, tone = 'accent', size = 32 }) {
  const styles = useStyles();
  return (
    <View style={[styles.center, styles.tile, styles[tone], { width: size, height: size }]}>
      <Icon name={icon} size={size * 0.56} color={tone} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  center: { alignItems: 'center', justifyContent: 'center' },
  circle: { borderRadius: radii.pill },
  emblem: { borderRadius: radii.md },
  tile: { borderRadius: radii.sm },
  accent: { backgroundColor: colors.accentTint },
  success: { backgroundColor: colors.successTint },
  warning: { backgroundColor: colors.warningTint },
  danger: { backgroundColor: colors.dangerTint },
}));
