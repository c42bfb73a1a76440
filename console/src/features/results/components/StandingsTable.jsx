import {
  calculateRankChange,
  describePlayerRecord,
  describeRankChange,
  formatNumber,
  formatOrdinal,
  formatPoints,
} from '@feltnight/domain';
import { Box, Button, Group, Table, Text, UnstyledButton } from '@mantine/core';
import { mdiArrowDownBold, mdiArrowUpBold } from '@mdi/js';
import { useState } from 'react';
import { Icon, PlayerLabel } from '../../../components/index.js';
import { getColor } from '../../../theme/theme.js';
import { Rank } from './Rank.jsx';
import classes from './Ranking.module.css';

const PAGE_SIZE = 100;

const RECORD_COLUMNS = [
  { label: 'Played', formatCell: (row) => formatNumber(row.tournamentCount) },
  { label: 'Wins', formatCell: (row) => formatNumber(row.winCount) },
  { label: 'Best', formatCell: (row) => formatOrdinal(row.bestFinish) },
];
const DROPPED_COLUMN = { label: 'Dropped', formatCell: (row) => row.droppedCount || '–' };

function RankChange({ rankChange }) {
  if (rankChange === 0) return null;
  return (
    <Group
      role="img"
      aria-label={describeRankChange(rankChange)}
      gap={0}
      wrap="nowrap"
      c={getColor(rankChange > 0 ? 'success' : 'textSecondary')}
    >
      <Icon path={rankChange > 0 ? mdiArrowUpBold : mdiArrowDownBold} size={13} />
      <Text size="xs" fw={700}>
        {Math.abs(rankChange)}
      </Text>
    </Group>
  );
}

function PlayerCell({ row, onSelect }) {
  const label = (
    <PlayerLabel
      displayName={row.displayName}
      detail={
        <Box hiddenFrom="sm" style={{ whiteSpace: 'normal' }}>
          {describePlayerRecord(row)}
        </Box>
      }
    />
  );
  if (!onSelect) return label;
  return (
    <UnstyledButton className={classes.playerButton} onClick={() => onSelect(row.playerId)}>
      {label}
    </UnstyledButton>
  );
}

/**
 * `rows` come from `calculateStandings` or a standings document. `onSelect(playerId)`, when
 * given, makes each name a button.
 */
export function StandingsTable({ rows, onSelect }) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const hasDroppedResults = rows.some(({ droppedCount }) => droppedCount > 0);
  const columns = hasDroppedResults ? [...RECORD_COLUMNS, DROPPED_COLUMN] : RECORD_COLUMNS;
  return (
    <>
      <Table
        aria-label="Standings"
        className={classes.table}
        verticalSpacing={6}
        horizontalSpacing={4}
      >
        <Table.Thead>
          <Table.Tr>
            <Table.Th w={72}>Rank</Table.Th>
            <Table.Th>Player</Table.Th>
            {columns.map(({ label }) => (
              <Table.Th key={label} w={84} ta="right" visibleFrom="sm">
                {label}
              </Table.Th>
            ))}
            <Table.Th w={{ base: 68, sm: 92 }} ta="right">
              Points
            </Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.slice(0, visibleCount).map((row) => (
            <Table.Tr key={row.playerId}>
              <Table.Td>
                <Group gap={4} wrap="nowrap">
                  <Rank rank={row.rank} />
                  <RankChange rankChange={calculateRankChange(row)} />
                </Group>
              </Table.Td>
              <Table.Td>
                <PlayerCell row={row} onSelect={onSelect} />
              </Table.Td>
              {columns.map(({ label, formatCell }) => (
                <Table.Td key={label} ta="right" visibleFrom="sm">
                  {formatCell(row)}
                </Table.Td>
              ))}
              <Table.Td ta="right" fz="md" fw={700}>
                {formatPoints(row.points)}
              </Table.Td>
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
      {rows.length > visibleCount && (
        <Button
          variant="default"
          fullWidth
          mt="xs"
          onClick={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        >
          Show more players
        </Button>
      )}
    </>
  );
}
