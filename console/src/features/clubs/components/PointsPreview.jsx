import { createRange, formatOrdinal, formatPoints } from '@feltnight/domain/common';
import { calculatePoints, pointsSystemSchema } from '@feltnight/domain/points';
import { Box, Group, NativeSelect, Table, Text, Title } from '@mantine/core';
import { useState } from 'react';
import { getColor } from '../../../theme/theme.js';

const ENTRANT_COUNT_OPTIONS = [6, 9, 12, 18, 24, 50, 100, 200].map((count) => ({
  value: String(count),
  label: `${count} entrants`,
}));
const LEADING_POSITION_COUNT = 8;
const MEDAL_COLORS = ['gold', 'silver', 'bronze'];

function listPreviewRows(pointsSystem, entrantCount) {
  return createRange(entrantCount, 1)
    .filter((position) => position <= LEADING_POSITION_COUNT || position === entrantCount)
    .map((finishPosition) => ({
      finishPosition,
      points: calculatePoints(pointsSystem, { finishPosition, entrantCount }),
    }));
}

function PointsChart({ rows }) {
  const maxPoints = Math.max(1, ...rows.map(({ points }) => points));
  return (
    <Table aria-label="Points by position" withRowBorders={false} verticalSpacing={3}>
      <Table.Tbody>
        {rows.map(({ finishPosition, points }) => (
          <Table.Tr key={finishPosition}>
            <Table.Th scope="row" w={48} pl={0} c="dimmed" fw={600}>
              {formatOrdinal(finishPosition)}
            </Table.Th>
            <Table.Td aria-hidden px={0}>
              <Box
                h={12}
                w={`${(100 * points) / maxPoints}%`}
                bdrs="xl"
                bg={getColor(MEDAL_COLORS[finishPosition - 1] ?? 'tableCenter')}
              />
            </Table.Td>
            <Table.Td w={64} pr={0} ta="right" fw={700}>
              {formatPoints(points)}
            </Table.Td>
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  );
}

/** Shows the points by position for the form's unsaved `pointsSystem`. */
export function PointsPreview({ pointsSystem }) {
  const [entrantCount, setEntrantCount] = useState(9);
  return (
    <Box p="sm" bdrs="md" bg={getColor('raised')}>
      <Group justify="space-between" mb="xs">
        <Title order={3}>Preview</Title>
        <NativeSelect
          aria-label="Entrants in the preview"
          data={ENTRANT_COUNT_OPTIONS}
          value={String(entrantCount)}
          onChange={(event) => setEntrantCount(Number(event.currentTarget.value))}
        />
      </Group>
      {pointsSystemSchema.isValidSync(pointsSystem) ? (
        <PointsChart rows={listPreviewRows(pointsSystemSchema.cast(pointsSystem), entrantCount)} />
      ) : (
        <Text size="sm" c="dimmed" py="xl" ta="center">
          Complete the points above to see what each position earns.
        </Text>
      )}
    </Box>
  );
}
