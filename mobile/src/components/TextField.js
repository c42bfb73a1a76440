import { fontFamilies } from '@feltnight/theme';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { TextInput } from 'react-native';
import { createStyles, radii, sizes, spacing, useTheme } from '../theme/index.js';
import { AlertText } from './AlertText.js';
import { Icon } from './Icon.js';
import { Row, Stack } from './Layout.js';
import { Text } from './Text.js';

/** A labelled input with its `error` below it. Other props go to TextInput. */
export function TextField({
  label,
  isLabelHidden,
  icon,
  error,
  trailing,
  onBlur,
  style,
  ...props
}) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Stack gap="xs">
      {!isLabelHidden && (
        <Text aria-hidden variant="small" weight={600} color="textSecondary">
          {label}
        </Text>
      )}
      <Row
        gap="sm"
        style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}
      >
        {icon && <Icon name={icon} color={isFocused ? 'accent' : 'textSecondary'} />}
        <TextInput
          aria-label={label}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, style]}
          {...props}
        />
        {trailing}
      </Row>
      {Boolean(error) && <AlertText message={error} />}
    </Stack>
  );
}

/** A TextField bound to the field `name` of a react-hook-form `control`. */
export function FormTextField({ control, name, ...props }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: spacing.md,
    fontSize: 16,
    fontFamily: fontFamilies[400],
    color: colors.text,
  },
}));
