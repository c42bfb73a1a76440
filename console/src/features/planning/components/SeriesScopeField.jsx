import { formatCount } from '@feltnight/domain/common';
import { Group, Radio } from '@mantine/core';

/** Chooses between one night and the `laterCount` after it too. Empty when there are none. */
export function SeriesScopeField({ laterCount, value, onChange, ...props }) {
  if (laterCount === 0) return null;
  return (
    <Radio.Group
      value={value ? 'later' : 'single'}
      onChange={(scope) => onChange(scope === 'later')}
      {...props}
    >
      <Group gap="sm" py="xs">
        <Radio value="single" label="Only this night" />
        <Radio value="later" label={`This and ${formatCount(laterCount, 'later night')}`} />
      </Group>
    </Radio.Group>
  );
}
