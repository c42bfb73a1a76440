import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';
import { useReducedMotion } from 'react-native-reanimated';
import { useDispatch, useSelector } from 'react-redux';
import { recordCelebration, selectIsCelebrated } from '../celebrationsSlice.js';

const CONFETTI_COUNT = 120;

/** Fires the first time it mounts for `tournamentId` on this device, unless motion is reduced. */
export function WinnerConfetti({ tournamentId }) {
  const dispatch = useDispatch();
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const isCelebrated = useSelector((state) => selectIsCelebrated(state, tournamentId));
  const [isFiring, setIsFiring] = useState(!isCelebrated && !isMotionReduced);

  useEffect(() => {
    dispatch(recordCelebration(tournamentId));
  }, [dispatch, tournamentId]);

  if (!isFiring) return null;
  return (
    <View aria-hidden testID="winner-confetti" style={[StyleSheet.absoluteFill, styles.overlay]}>
      <ConfettiCannon
        count={CONFETTI_COUNT}
        origin={{ x: width / 2, y: 0 }}
        fadeOut
        onAnimationEnd={() => setIsFiring(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { overflow: 'hidden', pointerEvents: 'none' } });
