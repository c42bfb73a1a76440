import { formatCount } from '@feltnight/domain/common';
import { SegmentedControl } from '@mantine/core';

/** Chooses between one night and the `laterCount` after it too. Empty when there are none. */
export function SeriesScopeField({ laterCount, value, onChange }) {
  if (laterCount === 0) return null;
  return (
    <SegmentedControl
      aria-label="Nights of the series to include"
      fullWidth
      value={value ? 'later' : 'single'}
      data={[
        { value: 'single', label: 'Only this night' },
        { value: 'later', label: `This and ${formatCount(laterCount, 'later night')}` },
      ]}
      onChange={(scope) => onChange(scope === 'later')}
    />
  );
}
