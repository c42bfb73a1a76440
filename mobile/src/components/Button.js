import { ActivityIndicator } from 'react-native';
import { createStyles, radii, sizes, spacing, useTheme } from '../theme/index.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  tinted: 'accent',
  secondary: 'text',
  danger: 'danger',
  plain: 'accent',
};

/** `variant` is `primary`, `tinted`, `secondary`, `danger` or `plain`. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isLoading,
  disabled,
  style,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = disabled ? 'textSecondary' : CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={Boolean(isLoading)}
      disabled={Boolean(disabled || isLoading)}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        disabled && variant !== 'plain' && styles.disabled,
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden size="small" color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={color} />}
      <Text
        variant="strong"
        size={isCompact ? 14 : 16}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** A round button that shows only `icon`; `label` is read by screen readers. */
export function IconButton({ icon, label, isPrimary, disabled, style, ...props }) {
  const styles = useStyles();
  const enabledColor = isPrimary ? 'onPrimary' : 'text';
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.iconButton, isPrimary && styles.primary, disabled && styles.disabled, style]}
      {...props}
    >
      <Icon name={icon} size={22} color={disabled ? 'textSecondary' : enabledColor} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 1,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary, borderColor: colors.primary },
  tinted: { backgroundColor: colors.accentTint, borderColor: colors.accentBorder },
  secondary: { backgroundColor: colors.card, borderColor: colors.border },
  danger: { backgroundColor: colors.dangerTint, borderColor: 'transparent' },
  plain: { minHeight: sizes.touchTarget, borderColor: 'transparent' },
  disabled: { backgroundColor: colors.raised, borderColor: colors.border },
  iconButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
}));
