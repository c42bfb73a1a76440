import { formatPoints } from '@feltnight/domain';
import { Table } from '@mantine/core';
import { PlayerLabel } from '../../../components/index.js';
import { Rank } from './Rank.jsx';
import classes from './Ranking.module.css';

export function ResultsTable({ results }) {
  return (
    <Table
      aria-label="Results"
      className={classes.table}
      verticalSpacing="xs"
      horizontalSpacing={4}
    >
      <Table.Thead>
        <Table.Tr>
          <Table.Th w={60}>Finish</Table.Th>
          <Table.Th>Player</Table.Th>
          <Table.Th w={70} ta="right">
            Buy-ins
          </Table.Th>
          <Table.Th w={{ base: 64, sm: 100 }} ta="right">
            Points
          </Table.Th>
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {results.map(({ playerId, displayName, finishPosition, buyIns, points }) => (
          <Table.Tr key={playerId}>
            <Table.Td>
              <Rank rank={finishPosition} />
            </Table.Td>
            <Table.Td>
              <PlayerLabel displayName={displayName} />
            </Table.Td>
            <Table.Td ta="right">{buyIns}</Table.Td>
            <Table.Td ta="right" fz="md" fw={700}>
              {formatPoints(points)}
            </Table.Td>
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  );
}
