import { createRange } from '@feltnight/domain/common';
import { countColumns, ROLE_LABELS, TOURNAMENT_ROW_ROLE_LABELS } from '@feltnight/domain/imports';
import { NativeSelect } from '@mantine/core';
import { useMemo } from 'react';
import { PagedItems } from '../../../components/index.js';
import classes from './Sheet.module.css';

const ROW_COUNT_ABOVE_HEADER = 2;
const ROW_COUNT = 8;
const COLUMNS_PER_PAGE = 40;

/** Returns the spreadsheet's name for a column: A, B, … Z, AA. */
function formatColumnName(index) {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : formatColumnName(Math.floor(index / 26) - 1) + letter;
}

export function getRoleLabels(layout) {
  return layout === 'tournamentRows' ? TOURNAMENT_ROW_ROLE_LABELS : ROLE_LABELS;
}

function RoleSelect({ columnIndex, role = '', layout, onChange }) {
  const options = Object.entries({ '': 'Ignored', ...getRoleLabels(layout) });
  return (
    <NativeSelect
      aria-label={`Column ${formatColumnName(columnIndex)}`}
      className={classes.role}
      data-ignored={!role || undefined}
      data={options.map(([value, label]) => ({ value, label }))}
      value={role}
      onChange={(event) => onChange(columnIndex, event.currentTarget.value)}
    />
  );
}

/** The rows around the header, under a choice of role for each column. */
export function SheetGrid({ rows, mapping: { headerRowIndex, roles, layout }, onRoleChange }) {
  const allColumnIndexes = useMemo(() => createRange(countColumns(rows)), [rows]);
  const firstRowIndex = Math.max(0, headerRowIndex - ROW_COUNT_ABOVE_HEADER);
  const rowIndexes = createRange(Math.min(ROW_COUNT, rows.length - firstRowIndex), firstRowIndex);
  return (
    <PagedItems items={allColumnIndexes} pageSize={COLUMNS_PER_PAGE} resetKey={rows}>
      {(columnIndexes) => (
        <div className={classes.frame}>
          <table aria-label="Your sheet" className={classes.grid}>
            <thead>
              <tr>
                <td className={classes.rowNumber} />
                {columnIndexes.map((columnIndex) => (
                  <th key={columnIndex} scope="col">
                    <RoleSelect
                      columnIndex={columnIndex}
                      role={roles[columnIndex]}
                      layout={layout}
                      onChange={onRoleChange}
                    />
                  </th>
                ))}
              </tr>
            </thead>
            <tbody>
              {rowIndexes.map((rowIndex) => (
                <tr
                  key={rowIndex}
                  className={rowIndex === headerRowIndex ? classes.header : undefined}
                >
                  <th scope="row" className={classes.rowNumber}>
                    {rowIndex + 1}
                  </th>
                  {columnIndexes.map((columnIndex) => (
                    <td key={columnIndex} data-ignored={!roles[columnIndex] || undefined}>
                      {rows[rowIndex][columnIndex]}
                    </td>
                  ))}
                </tr>
              ))}
            </tbody>
          </table>
        </div>
      )}
    </PagedItems>
  );
}
