import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, radii, sizes, spacing } from '../theme/index.js';
import { Banner } from './Banner.js';

const VISIBLE_DURATION_MS = 4500;

const ToastContext = createContext(null);

export function ToastProvider({ children }) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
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
      {toast && (
        <Animated.View entering={FadeInUp} style={[styles.toast, { top, left, right }]}>
          <Banner isAlert {...toast} />
        </Animated.View>
      )}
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
