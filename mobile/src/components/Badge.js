import { useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
import { createStyles, radii, spacing, useTheme } from '../theme/index.js';
import { useIsMotionReduced } from '../utils/useIsMotionReduced.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

const PULSE = { toValue: 1, duration: 1600, useNativeDriver: true };

const TONES = {
  accent: { fill: 'accentTint', text: 'accent' },
  primary: { fill: 'primary', text: 'onPrimary' },
  success: { fill: 'successTint', text: 'success' },
  warning: { fill: 'warningTint', text: 'warning' },
  danger: { fill: 'dangerTint', text: 'danger' },
  neutral: { fill: 'raised', text: 'textSecondary' },
  overlay: { fill: 'darkOverlay', text: 'onDark' },
  paused: { fill: 'paused', text: 'onPrimary' },
  live: { fill: 'live', text: 'onDark' },
};

/** A pill. `tone` is a key of TONES. `children` go before the label. */
export function Badge({ label, icon, tone = 'accent', style, children }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fill, text } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }, style]}>
      {children}
      {icon && <Icon name={icon} size={14} color={text} />}
      <Text variant="caption" weight={700} color={text} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

function PulsingDot() {
  const styles = useStyles();
  const isMotionReduced = useIsMotionReduced();
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    if (isMotionReduced) return undefined;
    const animation = Animated.loop(Animated.timing(progress, PULSE));
    animation.start();
    return () => animation.stop();
  }, [progress, isMotionReduced]);
  const opacity = progress.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.35, 1] });
  return <Animated.View style={[styles.dot, { opacity }]} />;
}

export function LiveBadge({ isPaused }) {
  if (isPaused) return <Badge tone="paused" icon="pause" label="PAUSED" />;
  return (
    <Badge tone="live" label="LIVE">
      <PulsingDot />
    </Badge>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.onDark },
}));
