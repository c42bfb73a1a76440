import {
  countPointsDecimals,
  formatNumber,
  formatOrdinal,
  formatPoints,
} from '@feltnight/domain/common';
import {
  calculateRankChange,
  describePlayerRecord,
  describeMissingTournaments,
  findLastQualifiedIndex,
} from '@feltnight/domain/standings';
import { Button } from '@mantine/core';
import { Fragment, memo, useState } from 'react';
import { PlayerLabel } from '../../../components/index.js';
import { Rank } from './Rank.jsx';
import { RankChange } from './RankChange.jsx';
import classes from './RankingTable.module.css';

const PAGE_SIZE = 100;

const RECORD_COLUMNS = [
  { label: 'Played', formatCell: (row) => formatNumber(row.tournamentCount) },
  { label: 'Wins', formatCell: (row) => formatNumber(row.winCount) },
  { label: 'Best', formatCell: (row) => formatOrdinal(row.bestFinish) },
];
const DROPPED_COLUMN = { label: 'Dropped', formatCell: (row) => row.droppedCount || '–' };
const RECORD_CELL_CLASS = `${classes.count} ${classes.record}`;

function PlayerCell({ row, onSelect }) {
  // A no-break space keeps each count on the line of its noun.
  const record = describePlayerRecord(row).replaceAll(/(\d) (?=\w)/g, '$1\u00a0');
  const label = (
    <PlayerLabel
      displayName={row.displayName}
      detail={
        <>
          <div className={classes.recordLine}>{record}</div>
          <div className={classes.record}>{describeMissingTournaments(row)}</div>
        </>
      }
    />
  );
  if (!onSelect) return label;
  return (
    <button
      type="button"
      className={`plain-button ${classes.playerButton}`}
      onClick={() => onSelect(row.playerId)}
    >
      {label}
    </button>
  );
}

/**
 * `rows` come from `calculateStandings` or a standings document. `onSelect(playerId)`, when
 * given, is called for a click on a name or a total. `qualifierLabel` names the line for the final.
 */
export const StandingsTable = memo(function StandingsTable({ rows, qualifierLabel, onSelect }) {
  const lastQualifiedIndex = qualifierLabel ? findLastQualifiedIndex(rows) : -1;
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const decimalCount = countPointsDecimals(rows);
  const hasDroppedResults = rows.some(({ droppedCount }) => droppedCount > 0);
  const columns = hasDroppedResults ? [...RECORD_COLUMNS, DROPPED_COLUMN] : RECORD_COLUMNS;
  return (
    <>
      <table aria-label="Standings" className={classes.table}>
        <thead>
          <tr>
            <th className={classes.rankHeader}>Rank</th>
            <th>Player</th>
            {columns.map(({ label }) => (
              <th key={label} className={RECORD_CELL_CLASS}>
                {label}
              </th>
            ))}
            <th className={classes.points}>Points</th>
          </tr>
        </thead>
        <tbody>
          {rows.slice(0, visibleCount).map((row, index) => (
            <Fragment key={row.playerId}>
              <tr>
                <td>
                  <div className={classes.rankCell}>
                    <Rank rank={row.rank} />
                    <RankChange rankChange={calculateRankChange(row)} />
                  </div>
                </td>
                <td>
                  <PlayerCell row={row} onSelect={onSelect} />
                </td>
                {columns.map(({ label, formatCell }) => (
                  <td key={label} className={RECORD_CELL_CLASS}>
                    {formatCell(row)}
                  </td>
                ))}
                <td className={classes.points} onClick={() => onSelect?.(row.playerId)}>
                  {formatPoints(row.points, { decimalCount })}
                </td>
              </tr>
              {index === lastQualifiedIndex && (
                <tr className={classes.qualifierLine}>
                  <td>
                    <span>{qualifierLabel}</span>
                  </td>
                </tr>
              )}
            </Fragment>
          ))}
        </tbody>
      </table>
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
});
