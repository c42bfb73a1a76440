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

/** The logo and wordmark over one centred column. A network `error` shows the Offline bar. */
export function AuthFrame({ error, children }) {
  const styles = useStyles();
  return (
    <Screen isOffline={error?.code === 'offline'}>
      <ScreenContent contentStyle={styles.content}>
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
        {children}
      </ScreenContent>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  content: { width: '100%', maxWidth: 480, alignSelf: 'center', justifyContent: 'center' },
  brand: { alignItems: 'center', paddingTop: spacing.xxl, paddingBottom: spacing.md },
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
