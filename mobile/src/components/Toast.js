import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, radii, sizes, spacing } from '../theme/index.js';
import { useSpring } from '../utils/useSpring.js';
import { Banner } from './Banner.js';

const VISIBLE_DURATION_MS = 4500;

const ToastContext = createContext(null);

function Toast({ message, tone }) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const progress = useSpring(1, 0);
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [-spacing.lg, 0] });
  return (
    <Animated.View
      style={[styles.toast, { top, left, right, opacity: progress, transform: [{ translateY }] }]}
    >
      <Banner isAlert message={message} tone={tone} />
    </Animated.View>
  );
}

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const showToast = useCallback((message, tone = 'success') => setToast({ message, tone }), []);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext.Provider value={showToast}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext.Provider>
  );
}

/** Returns `showToast(message, tone)`. `tone` is a Banner tone and defaults to `success`. */
export function useToast() {
  return useContext(ToastContext);
}

const useStyles = createStyles((colors) => ({
  toast: {
    position: 'absolute',
    marginTop: spacing.md,
    marginHorizontal: sizes.gutter,
    pointerEvents: 'none',
    borderRadius: radii.md,
    backgroundColor: colors.card,
    boxShadow: `0 4px 16px ${colors.darkOverlay}`,
  },
}));
