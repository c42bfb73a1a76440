import { JOIN_CODE_LENGTH, normalizeJoinCode } from '@feltnight/domain/clubs';
import { createRange } from '@feltnight/domain/common';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';
import { AlertText, Row, Stack, Text } from '../../../components/index.js';
import { createStyles, radii, useTheme } from '../../../theme/index.js';

/** The form's `joinCode` as one cell per character. A pasted invitation link yields its code. */
export function JoinCodeField({ control, onChange, onSubmit }) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const { field, fieldState } = useController({ control, name: 'joinCode' });
  const [isFocused, setIsFocused] = useState(false);
  const caretIndex = isFocused ? Math.min(field.value.length, JOIN_CODE_LENGTH - 1) : -1;

  function handleChangeText(text) {
    field.onChange(normalizeJoinCode(text).slice(0, JOIN_CODE_LENGTH));
    onChange();
  }

  return (
    <Stack gap="sm">
      <Text aria-hidden variant="label">
        Join code
      </Text>
      <View>
        <Row aria-hidden gap="sm">
          {createRange(JOIN_CODE_LENGTH).map((index) => (
            <View
              key={index}
              style={[
                styles.cell,
                fieldState.invalid && styles.invalid,
                index === caretIndex && styles.focused,
              ]}
            >
              <Text variant="title">{field.value[index]}</Text>
            </View>
          ))}
        </Row>
        <TextInput
          ref={field.ref}
          aria-label="Join code"
          autoFocus
          caretHidden
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          returnKeyType="join"
          value={field.value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          onSubmitEditing={onSubmit}
          style={styles.input}
        />
      </View>
      {fieldState.error && <AlertText message={fieldState.error.message} />}
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  cell: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: 'transparent',
  },
}));
