import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Text, Touchable } from '../components/index.js';
import { createStyles, radii, spacing } from '../theme/index.js';
import { useIsKeyboardVisible } from '../utils/useIsKeyboardVisible.js';
import { useSpring } from '../utils/useSpring.js';

function Tab({ title, icon, badge, isFocused, onPress }) {
  const styles = useStyles();
  const color = isFocused ? 'accent' : 'textSecondary';
  const progress = useSpring(isFocused ? 1 : 0);
  const scale = progress.interpolate({ inputRange: [0, 1], outputRange: [1, 1.12] });
  const scaleX = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [0, 1],
    extrapolate: 'clamp',
  });
  return (
    <Touchable
      role="tab"
      aria-label={badge ? `${title}, ${badge} unread` : title}
      aria-selected={isFocused}
      onPress={onPress}
      style={styles.tab}
    >
      <Animated.View style={{ transform: [{ scale }] }}>
        <Icon name={icon} size={24} color={color} />
        {Boolean(badge) && (
          <View style={styles.badge}>
            <Text size={11} weight={700} color="onDark" allowFontScaling={false} numberOfLines={1}>
              {badge}
            </Text>
          </View>
        )}
      </Animated.View>
      <Animated.View style={[styles.indicator, { transform: [{ scaleX }] }]} />
      <Text
        size={11}
        weight={isFocused ? 700 : 500}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.25}
      >
        {title}
      </Text>
    </Touchable>
  );
}

/** Reads `title`, `icon` and `tabBarBadge` from each screen's options. Hides under the keyboard. */
export function TabBar({ state, descriptors, navigation }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  if (useIsKeyboardVisible()) return null;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(bottom, spacing.sm) }]}>
      {state.routes.map((route, index) => {
        const { title, icon, tabBarBadge } = descriptors[route.key].options;
        return (
          <Tab
            key={route.key}
            title={title}
            icon={icon}
            badge={tabBarBadge}
            isFocused={state.index === index}
            onPress={() => navigation.navigate(route.name, route.params)}
          />
        );
      })}
    </View>
  );
}

export function renderTabBar(props) {
  return <TabBar {...props} />;
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, minHeight: 56, alignItems: 'center', gap: 3, paddingTop: 10 },
  indicator: { width: 18, height: 3, borderRadius: radii.pill, backgroundColor: colors.primary },
  badge: {
    position: 'absolute',
    top: -6,
    left: 14,
    width: 26,
    alignItems: 'center',
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.live,
  },
}));
