import { StyleSheet } from 'react-native';
import { spacing } from '../theme/index.js';
import { IconTile } from './Avatar.js';
import { Fill, Row } from './Layout.js';
import { Text } from './Text.js';

export function SectionTitle({ icon, title, trailing }) {
  return (
    <Row style={styles.row}>
      <IconTile icon={icon} />
      <Fill>
        <Text role="heading" variant="heading" numberOfLines={1}>
          {title}
        </Text>
      </Fill>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { marginTop: spacing.xs } });
