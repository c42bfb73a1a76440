import { useMediaQuery } from '@mantine/hooks';

/** Returns true on a device that is likely to run the phone app. */
export function useIsPhone() {
  return useMediaQuery('(pointer: coarse), (max-width: 36em)', false, {
    getInitialValueInEffect: false,
  });
}
