import { View } from 'react-native';
import { Badge, Row, Text } from '../../../components/index.js';
import { createStyles, spacing } from '../../../theme/index.js';

export function DaySeparator({ label }) {
  return <Badge tone="neutral" label={label} style={useStyles().day} />;
}

export function UnreadSeparator() {
  const styles = useStyles();
  return (
    <Row style={styles.unread}>
      <View style={styles.line} />
      <Text variant="caption" weight={700} color="accent">
        New messages
      </Text>
      <View style={styles.line} />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  day: { alignSelf: 'center', marginTop: spacing.lg },
  unread: { marginTop: spacing.lg },
  line: { flex: 1, height: 1, backgroundColor: colors.accentBorder },
}));
