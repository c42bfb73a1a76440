import { formatCount } from '@feltnight/domain/common';
import { Group, Stack, Text } from '@mantine/core';
import { Badge, Panel } from '../../../components/index.js';
import { getColor } from '../../../theme/theme.js';

const MAX_SHOWN_ERROR_COUNT = 50;

export function RowErrors({ errors }) {
  const hiddenCount = errors.length - MAX_SHOWN_ERROR_COUNT;
  return (
    <Panel
      title={`${formatCount(errors.length, 'thing')} to fix`}
      description="Nothing was imported. Change a column above, or fix the file and choose it again."
      bd={`1px solid ${getColor('danger')}`}
    >
      <Stack role="alert" gap="xs">
        {errors.slice(0, MAX_SHOWN_ERROR_COUNT).map(({ rowNumber, message }) => (
          <Group key={rowNumber + message} gap="sm" wrap="nowrap" align="flex-start">
            <Badge tone="danger">Row {rowNumber}</Badge>
            <Text style={{ overflowWrap: 'anywhere' }}>{message}</Text>
          </Group>
        ))}
        {hiddenCount > 0 && <Text c="dimmed">And {formatCount(hiddenCount, 'more', 'more')}.</Text>}
      </Stack>
    </Panel>
  );
}
