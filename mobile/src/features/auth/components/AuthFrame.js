import { View } from 'react-native';
import {
  Logo,
  Screen,
  ScreenContent,
  Stack,
  TableSurface,
  Text,
  Wordmark,
} from '../../../components/index.js';
import { createStyles, spacing } from '../../../theme/index.js';
import { useIsKeyboardVisible } from '../../../utils/useIsKeyboardVisible.js';

/** The logo and wordmark over one centred column. A network `error` shows the Offline bar. */
export function AuthFrame({ error, children }) {
  const styles = useStyles();
  // On a small phone, the logo would push the focused field under the keyboard.
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <Screen isOffline={error?.code === 'offline'}>
      <ScreenContent contentStyle={styles.content}>
        {!isKeyboardVisible && (
          <Stack gap="xs" style={styles.brand}>
            <View style={styles.table}>
              <TableSurface />
              <Logo size={48} style={styles.logo} />
            </View>
            <Wordmark />
            <Text color="textSecondary" align="center">
              Your club, your clock, your season.
            </Text>
          </Stack>
        )}
        {children}
      </ScreenContent>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  content: {
    width: '100%',
    maxWidth: 480,
    paddingTop: spacing.md,
    alignSelf: 'center',
    justifyContent: 'center',
  },
  brand: { alignItems: 'center', paddingVertical: spacing.md },
  table: {
    width: 160,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    overflow: 'hidden',
    borderRadius: 44,
    borderWidth: 6,
    borderColor: colors.tableRail,
    backgroundColor: colors.tableEdge,
  },
  logo: { zIndex: 1 },
}));
