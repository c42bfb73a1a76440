import { useServices } from '@feltnight/state';
import { useCallback, useEffect, useState } from 'react';

/**
 * Tracks the centre of the nearby search: `{ lat, lng, name? }`, or null while there is none. It
 * asks for the device's position on mount, and `selectTown` replaces that.
 */
export function useSearchCenter() {
  const { location } = useServices();
  const [town, setTown] = useState(null);
  const [device, setDevice] = useState({ position: null, error: null, isLocating: true });

  const locateDevice = useCallback(async () => {
    setTown(null);
    setDevice({ position: null, error: null, isLocating: true });
    try {
      setDevice({ position: await location.requestPosition(), error: null, isLocating: false });
    } catch (error) {
      setDevice({ position: null, error, isLocating: false });
    }
  }, [location]);

  useEffect(() => {
    locateDevice();
  }, [locateDevice]);

  return {
    center: town ?? device.position,
    isLocating: !town && device.isLocating,
    locationError: town ? null : device.error,
    locateDevice,
    selectTown: setTown,
  };
}
