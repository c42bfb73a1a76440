import { StyleSheet } from 'react-native';
import { radii, spacing, useTheme } from '../theme/index.js';
import { AlertText } from './AlertText.js';
import { Icon } from './Icon.js';
import { Fill, Row } from './Layout.js';
import { Text } from './Text.js';

const DEFAULT_ICONS = {
  accent: 'information',
  success: 'check-circle',
  warning: 'alert',
  danger: 'alert-circle',
};

/**
 * An inline notice. `tone` is a key of DEFAULT_ICONS, and `action` an element at its end. With
 * `isAlert`, a screen reader speaks it when it appears.
 */
export function Banner({
  message,
  tone = 'danger',
  icon = DEFAULT_ICONS[tone],
  isAlert = tone === 'danger' || tone === 'warning',
  action,
  style,
}) {
  const { colors } = useTheme();
  const textProps = { variant: 'small', weight: 500, color: tone };
  return (
    <Row gap="sm" style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }, style]}>
      <Icon name={icon} size={18} color={tone} />
      <Fill>
        {isAlert ? (
          <AlertText message={message} {...textProps} />
        ) : (
          <Text {...textProps}>{message}</Text>
        )}
      </Fill>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({ banner: { padding: spacing.md, borderRadius: radii.md } });
