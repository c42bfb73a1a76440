import { useEffect } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { createStyles } from '../theme/index.js';
import { useIsMotionReduced } from '../utils/useIsMotionReduced.js';

const closeHandlers = new Set();

/** Closes the overlays that the user opened, which would cover the screen that opens next. */
export function closeOverlays() {
  [...closeHandlers].forEach((handleClose) => handleClose());
}

/**
 * A modal layer over a scrim. A tap on it, Android's Back and VoiceOver's escape close it. Set
 * `isUnprompted` on one that opens by itself: it covers any other, and `closeOverlays` leaves it.
 */
export function Overlay({ onClose, isUnprompted, style, children }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isMotionReduced = useIsMotionReduced();
  useEffect(() => {
    if (isUnprompted) return undefined;
    closeHandlers.add(onClose);
    return () => {
      closeHandlers.delete(onClose);
    };
  }, [isUnprompted, onClose]);

  const scrim = (
    <KeyboardAvoidingView
      behavior="padding"
      onAccessibilityEscape={onClose}
      style={[styles.scrim, { paddingTop: top }, style]}
    >
      <Pressable aria-hidden focusable={false} style={StyleSheet.absoluteFill} onPress={onClose} />
      {children}
    </KeyboardAvoidingView>
  );
  // iOS presents no modal from a view controller that is already presenting one.
  if (isUnprompted && Platform.OS === 'ios') return <FullWindowOverlay>{scrim}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      {scrim}
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({ scrim: { flex: 1, backgroundColor: colors.scrim } }));
