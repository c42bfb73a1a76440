import { StyleSheet } from 'react-native';
import { spacing } from '../theme/index.js';
import { IconTile } from './Avatar.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';

export function SectionTitle({ icon, title, trailing }) {
  return (
    <Row style={styles.row}>
      <IconTile icon={icon} />
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', marginTop: spacing.xs },
  title: { flexGrow: 1 },
});
