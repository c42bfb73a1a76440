import { useIsOnline } from '@feltnight/state';
import { useNavigation } from '@react-navigation/native';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, sizes, spacing } from '../theme/index.js';
import { useIsKeyboardVisible } from '../utils/useIsKeyboardVisible.js';
import { AlertText } from './AlertText.js';
import { IconButton } from './Button.js';
import { Icon } from './Icon.js';
import { Fill, Row } from './Layout.js';
import { Text } from './Text.js';

function OfflineBar() {
  const styles = useStyles();
  return (
    <Row gap="sm" style={styles.offlineBar}>
      <Icon name="wifi-off" size={16} color="warning" />
      <AlertText message="Offline" weight={600} color="warning" />
    </Row>
  );
}

/**
 * The frame of every screen: top and side safe areas, the Offline bar and keyboard avoidance.
 * `isOffline` forces the bar, for a request that failed on a network that reports no fault.
 */
export function Screen({ isOffline, children }) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const isOnline = useIsOnline();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
        {(isOffline || !isOnline) && <OfflineBar />}
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

/** The scrolling body. Set `hasBottomBar` when a tab bar or ScreenFooter covers the home bar. */
export function ScreenContent({ hasBottomBar, contentStyle, ...props }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = spacing.xxl + (hasBottomBar ? 0 : bottom);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
      {...props}
    />
  );
}

/** Controls pinned between the header and the body. */
export function ScreenToolbar({ children }) {
  return <View style={useStyles().toolbar}>{children}</View>;
}

/** A bar pinned below the body. Set `hasBottomBar` when a tab bar lies below it. */
export function ScreenFooter({ hasBottomBar, children }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isHomeBarCovered = useIsKeyboardVisible() || hasBottomBar;
  const paddingBottom = isHomeBarCovered ? spacing.md : Math.max(bottom, spacing.md);
  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>;
}

/** The header of a pushed screen. With `isTopLevel` it has a large title and no Back button. */
export function ScreenHeader({ title, subtitle, subtitleLineCount = 1, trailing, isTopLevel }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      {!isTopLevel && (
        <IconButton icon="chevron-left" label="Back" onPress={() => navigation.goBack()} />
      )}
      <Fill>
        <Text role="heading" variant={isTopLevel ? 'title' : 'heading'} numberOfLines={1}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        )}
      </Fill>
      {trailing}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  offlineBar: { justifyContent: 'center', padding: 6, backgroundColor: colors.warningTint },
  header: { minHeight: 68, paddingHorizontal: sizes.gutter, paddingVertical: spacing.md },
  toolbar: { paddingHorizontal: sizes.gutter, paddingBottom: spacing.md },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: sizes.gutter },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: sizes.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
