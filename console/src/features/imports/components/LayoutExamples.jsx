import { SimpleGrid, Text } from '@mantine/core';
import classes from './Sheet.module.css';

export const LAYOUTS = [
  {
    value: 'resultRows',
    label: 'A row for each result',
    rows: ['Date|Player|Position', '6 Mar|Sam|1', '6 Mar|Alex|2'],
  },
  {
    value: 'tournamentRows',
    label: 'A row for each night',
    rows: ['Date|1st|2nd', '6 Mar|Sam|Alex', '13 Mar|Alex|Sam'],
  },
  {
    value: 'playerRows',
    label: 'A row for each player',
    rows: ['Player|6 Mar|13 Mar', 'Sam|1|2', 'Alex|2|1'],
  },
  { value: 'nameList', label: 'A list of names', rows: ['6 March', '1. Sam', '2. Alex'] },
];

/** A small picture of each layout that the importer reads. */
export function LayoutExamples(props) {
  return (
    <SimpleGrid cols={{ base: 1, xs: 2, lg: 4 }} spacing="sm" {...props}>
      {LAYOUTS.map(({ value, label, rows }) => (
        <div key={value}>
          <Text size="sm" fw={600} mb={4}>
            {label}
          </Text>
          <div className={classes.frame} aria-hidden>
            <table className={`${classes.grid} ${classes.example}`}>
              <tbody>
                {rows.map((row, rowIndex) => (
                  <tr key={row} className={rowIndex === 0 ? classes.header : undefined}>
                    {row.split('|').map((cell, columnIndex) => (
                      <td key={columnIndex}>{cell}</td>
                    ))}
                  </tr>
                ))}
              </tbody>
            </table>
          </div>
        </div>
      ))}
    </SimpleGrid>
  );
}
