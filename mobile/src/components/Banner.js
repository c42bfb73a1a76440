import { StyleSheet } from 'react-native';
import { radii, spacing, useTheme } from '../theme/index.js';
import { Icon } from './Icon.js';
import { Fill, Row } from './Layout.js';
import { Text } from './Text.js';

const DEFAULT_ICONS = {
  accent: 'information',
  success: 'check-circle',
  warning: 'alert',
  danger: 'alert-circle',
};

/** An inline notice. `tone` is a key of DEFAULT_ICONS, and `action` an element at its end. */
export function Banner({ message, tone = 'danger', icon = DEFAULT_ICONS[tone], action, style }) {
  const { colors } = useTheme();
  return (
    <Row gap="sm" style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }, style]}>
      <Icon name={icon} size={18} color={tone} />
      <Fill>
        <Text role="alert" aria-live="polite" variant="small" weight={500} color={tone}>
          {message}
        </Text>
      </Fill>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({ banner: { padding: spacing.md, borderRadius: radii.md } });
