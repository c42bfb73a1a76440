import { useServices } from '@feltnight/state';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

/** Keeps the display on while the calling screen is focused. */
export function useKeepAwake() {
  const { keepAwake } = useServices();
  useFocusEffect(
    useCallback(() => {
      keepAwake.activateKeepAwake();
      return () => {
        keepAwake.deactivateKeepAwake();
      };
    }, [keepAwake]),
  );
}
