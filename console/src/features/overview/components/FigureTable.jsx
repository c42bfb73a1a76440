import { Box, Group, Table, UnstyledButton } from '@mantine/core';
import { mdiArrowDown, mdiArrowUp } from '@mdi/js';
import { useState } from 'react';
import { Icon, PagedItems } from '../../../components/index.js';

const PAGE_SIZE = 10;

function sortRows(rows, column, isAscending) {
  if (!column) return rows;
  const direction = isAscending ? 1 : -1;
  return [...rows].sort(
    (first, second) => direction * (column.getValue(first) - column.getValue(second)),
  );
}

function HiddenColumns({ row, columns }) {
  return (
    <Group gap="0 8px" fz="xs" c="dimmed" hiddenFrom="sm">
      {columns
        .filter(({ visibleFrom }) => visibleFrom)
        .map(({ label, formatValue }) => (
          <span key={label}>
            {label} {formatValue(row)}
          </span>
        ))}
    </Group>
  );
}

function SortableHeader({ column: { label, visibleFrom }, direction, onClick }) {
  return (
    <Table.Th ta="right" aria-sort={direction} py={0} visibleFrom={visibleFrom}>
      <UnstyledButton className="label" h={44} fz="xs" onClick={onClick}>
        <Group component="span" gap={2} wrap="nowrap" style={{ whiteSpace: 'nowrap' }}>
          {direction && (
            <Icon path={direction === 'ascending' ? mdiArrowUp : mdiArrowDown} size={14} />
          )}
          {label}
        </Group>
      </UnstyledButton>
    </Table.Th>
  );
}

/**
 * A sortable, paged table. `renderName(row)` fills the first column, headed `nameLabel`. Each of
 * `columns` is `{ label, getValue(row), formatValue(row, pageRows), visibleFrom }`. On a narrow screen, the
 * columns with `visibleFrom` become a line of text under the name.
 */
export function FigureTable({ nameLabel, renderName, getKey, columns, rows }) {
  const [sorting, setSorting] = useState({ label: null, isAscending: false });
  const sortedColumn = columns.find(({ label }) => label === sorting.label);
  const direction = sorting.isAscending ? 'ascending' : 'descending';
  const sortedRows = sortRows(rows, sortedColumn, sorting.isAscending);

  function sortByColumn(label) {
    setSorting({ label, isAscending: label === sorting.label && !sorting.isAscending });
  }

  return (
    <PagedItems items={sortedRows} resetKey={sorting} pageSize={PAGE_SIZE}>
      {(pageRows) => (
        <Box style={{ overflowX: 'auto' }}>
          <Table
            aria-label={`Figures by ${nameLabel.toLowerCase()}`}
            verticalSpacing={8}
            horizontalSpacing={4}
          >
            <Table.Thead>
              <Table.Tr>
                <Table.Th miw={150}>{nameLabel}</Table.Th>
                {columns.map((column) => (
                  <SortableHeader
                    key={column.label}
                    column={column}
                    direction={column === sortedColumn ? direction : undefined}
                    onClick={() => sortByColumn(column.label)}
                  />
                ))}
              </Table.Tr>
            </Table.Thead>
            <Table.Tbody>
              {pageRows.map((row) => (
                <Table.Tr key={getKey(row)} h={54}>
                  <Table.Th scope="row" fw={400} maw={320}>
                    {renderName(row)}
                    <HiddenColumns row={row} columns={columns} />
                  </Table.Th>
                  {columns.map(({ label, formatValue, visibleFrom }) => (
                    <Table.Td
                      key={label}
                      visibleFrom={visibleFrom}
                      ta="right"
                      fz="md"
                      style={{ whiteSpace: 'nowrap' }}
                    >
                      {formatValue(row, pageRows)}
                    </Table.Td>
                  ))}
                </Table.Tr>
              ))}
            </Table.Tbody>
          </Table>
        </Box>
      )}
    </PagedItems>
  );
}
