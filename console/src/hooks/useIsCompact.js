import { useMediaQuery } from '@mantine/hooks';

/** Returns true on a phone or a small tablet, in either orientation. */
export function useIsCompact() {
  return useMediaQuery('(max-width: 61.99em)', false, { getInitialValueInEffect: false });
}
