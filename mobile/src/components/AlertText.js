import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from './Text.js';

/**
 * Shows `message`, and has a screen reader speak it when it appears or changes. `aria-live` cannot
 * do that: iOS has no live regions, and Text does not map the prop on Android.
 */
export function AlertText({ message, ...props }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <Text role="alert" variant="small" color="danger" {...props}>
      {message}
    </Text>
  );
}
