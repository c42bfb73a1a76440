import { calculateLevelOffsetsMin, getLevelNumber } from '@feltnight/domain/clock';
import { formatBlinds, formatNumber } from '@feltnight/domain/common';
import { formatRunningTime } from '@feltnight/domain/structures';
import { Box, Table } from '@mantine/core';
import { getColor } from '../../../theme/theme.js';

function LevelCells({ level, levelNumber }) {
  if (level.isBreak) {
    return (
      <Table.Td colSpan={3} c={getColor('accent')} fw={600} style={{ overflowWrap: 'anywhere' }}>
        {level.note ? `Break · ${level.note}` : 'Break'}
      </Table.Td>
    );
  }
  return (
    <>
      <Table.Td c="dimmed">{levelNumber}</Table.Td>
      <Table.Td fw={700} style={{ whiteSpace: 'nowrap' }}>
        {formatBlinds(level)}
      </Table.Td>
      <Table.Td ta="right">{level.ante > 0 ? formatNumber(level.ante) : '–'}</Table.Td>
    </>
  );
}

/** A read-only list of `levels` that scrolls beyond `maxHeight`. */
export function LevelTable({ levels, maxHeight = 640 }) {
  const offsetsMin = calculateLevelOffsetsMin(levels);
  return (
    <Box role="group" aria-label="Levels" tabIndex={0} mah={maxHeight} style={{ overflow: 'auto' }}>
      <Table stickyHeader verticalSpacing={8} horizontalSpacing={8}>
        <Table.Thead>
          <Table.Tr>
            <Table.Th>Level</Table.Th>
            <Table.Th>Blinds</Table.Th>
            <Table.Th ta="right">Ante</Table.Th>
            <Table.Th ta="right">Min</Table.Th>
            <Table.Th ta="right">At</Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {levels.map((level, index) => (
            <Table.Tr key={index} bg={level.isBreak ? getColor('accentTint') : undefined}>
              <LevelCells level={level} levelNumber={getLevelNumber(levels, index)} />
              <Table.Td ta="right">{level.durationMin}</Table.Td>
              <Table.Td ta="right" c="dimmed">
                {formatRunningTime(offsetsMin[index])}
              </Table.Td>
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Box>
  );
}
