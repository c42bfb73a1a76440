import { MIN_PASSWORD_LENGTH } from '@feltnight/domain/accounts';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { FormTextField, Icon, Touchable } from '../../../components/index.js';
import { sizes, spacing } from '../../../theme/index.js';

export function NameField(props) {
  return (
    <FormTextField
      name="displayName"
      label="Name"
      icon="account-outline"
      placeholder="Name or nickname"
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      {...props}
    />
  );
}

export function EmailField(props) {
  return (
    <FormTextField
      name="email"
      label="E-mail"
      icon="email-outline"
      placeholder="you@example.com"
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      textContentType="username"
      autoCorrect={false}
      {...props}
    />
  );
}

/** `isNew` lets the password manager suggest a password instead of filling a stored one. */
export function PasswordField({ isNew, ...props }) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      name="password"
      label="Password"
      icon="lock-outline"
      placeholder={isNew ? `${MIN_PASSWORD_LENGTH} characters or more` : undefined}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCorrect={false}
      enterKeyHint="done"
      trailing={
        <Touchable
          aria-label={isVisible ? 'Hide password' : 'Show password'}
          style={styles.visibilityButton}
          onPress={() => setIsVisible(!isVisible)}
        >
          <Icon name={isVisible ? 'eye-off-outline' : 'eye-outline'} color="textSecondary" />
        </Touchable>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  visibilityButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: -spacing.sm,
  },
});
