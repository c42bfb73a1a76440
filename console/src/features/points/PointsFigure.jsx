import { formatPoints } from '@feltnight/domain/common';
import { listResultPointsParts } from '@feltnight/domain/standings';
import { Popover, Table } from '@mantine/core';
import classes from './PointsFigure.module.css';

function PartsTable({ tournament, result }) {
  return (
    <Table aria-label="How these points add up" withRowBorders={false} verticalSpacing={4}>
      <Table.Tbody>
        {listResultPointsParts(tournament, result.playerId).map(({ label, value }, index) => (
          <Table.Tr key={index}>
            <Table.Td style={{ overflowWrap: 'anywhere' }}>{label}</Table.Td>
            <Table.Td ta="right" fw={600} style={{ whiteSpace: 'nowrap' }}>
              {value}
            </Table.Td>
          </Table.Tr>
        ))}
        <Table.Tr className={classes.total}>
          <Table.Td>Total</Table.Td>
          <Table.Td ta="right">{formatPoints(result.points)}</Table.Td>
        </Table.Tr>
      </Table.Tbody>
    </Table>
  );
}

/** The points of a `result` of the finished `tournament`, as a button that shows their parts. */
export function PointsFigure({ tournament, result, decimalCount, isDropped }) {
  const text = formatPoints(result.points, { decimalCount });
  return (
    <Popover position="bottom-end" width={280} shadow="md" trapFocus returnFocus>
      <Popover.Target>
        <button
          type="button"
          className={`plain-button ${classes.figure}`}
          title="See how these points add up"
        >
          {isDropped ? <s>{text}</s> : text}
        </button>
      </Popover.Target>
      <Popover.Dropdown p="xs" data-mantine-stop-propagation>
        <PartsTable tournament={tournament} result={result} />
      </Popover.Dropdown>
    </Popover>
  );
}
