import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';
import { useDispatch, useSelector } from 'react-redux';
import { useIsMotionReduced } from '../../../utils/useIsMotionReduced.js';
import { recordCelebration, selectIsCelebrated } from '../celebrationsSlice.js';

const CONFETTI_COUNT = 120;

/** Fires once when it mounts, unless motion is reduced. */
export function Confetti() {
  const { width } = useWindowDimensions();
  const isMotionReduced = useIsMotionReduced();
  const [hasEnded, setHasEnded] = useState(false);
  if (isMotionReduced || hasEnded) return null;
  return (
    <View aria-hidden testID="winner-confetti" style={[StyleSheet.absoluteFill, styles.overlay]}>
      <ConfettiCannon
        count={CONFETTI_COUNT}
        origin={{ x: width / 2, y: 0 }}
        fadeOut
        onAnimationEnd={() => setHasEnded(true)}
      />
    </View>
  );
}

/** Fires the first time it mounts for `tournamentId` on this device. */
export function WinnerConfetti({ tournamentId }) {
  const dispatch = useDispatch();
  const isCelebrated = useSelector((state) => selectIsCelebrated(state, tournamentId));
  const [wasCelebrated] = useState(isCelebrated);
  useEffect(() => {
    dispatch(recordCelebration(tournamentId));
  }, [dispatch, tournamentId]);
  return wasCelebrated ? null : <Confetti />;
}

const styles = StyleSheet.create({ overlay: { overflow: 'hidden', pointerEvents: 'none' } });
