import {
  countPointsDecimals,
  formatAmount,
  formatNumber,
  formatPoints,
} from '@feltnight/domain/common';
import { roundPoints } from '@feltnight/domain/points';
import { listResultDetails } from '@feltnight/domain/standings';
import { buildEntry, summarizeEntries } from '@feltnight/domain/tournament';
import { useState } from 'react';
import { PlayerLabel } from '../../../components/index.js';
import { PointsDialog } from './PointsDialog.jsx';
import { Rank } from './Rank.jsx';
import classes from './RankingTable.module.css';
import resultClasses from './ResultsTable.module.css';

/** Returns `{ label, format(entry) }` for each optional column that has something to show. */
function listOptionalColumns(tournament) {
  const { results, currency } = tournament;
  const totals = summarizeEntries(tournament, results);
  const calculateAmount = (entry) => summarizeEntries(tournament, [entry]).totalAmount;
  const columnAmounts = results.map(calculateAmount);
  const formatNonZero = (count) => (count > 0 ? formatNumber(roundPoints(count)) : '–');
  return [
    { label: 'Buy-ins', format: ({ buyIns }) => buyIns },
    totals.addOnCount > 0 && {
      label: 'Add-ons',
      format: (entry) => formatNonZero(entry.addOnCount),
    },
    results.some(({ knockoutCount }) => knockoutCount > 0) && {
      label: 'Knockouts',
      format: (entry) => formatNonZero(entry.knockoutCount),
    },
    totals.totalAmount > 0 && {
      label: 'Amount',
      format: (entry) => formatAmount(calculateAmount(entry), currency, { columnAmounts }),
    },
  ].filter(Boolean);
}

// On a narrow screen the line under the name also holds the counts of the hidden columns.
function ResultDetail({ result, namesByPlayerId }) {
  const { eliminatorIds } = result;
  return (
    <>
      <span className={resultClasses.wideDetail}>
        {listResultDetails({ eliminatorIds }, namesByPlayerId)}
      </span>
      <span className={resultClasses.narrowDetail}>
        {listResultDetails(result, namesByPlayerId).join(' · ')}
      </span>
    </>
  );
}

export function ResultsTable({ tournament }) {
  const { results } = tournament;
  const [openPlayerId, setOpenPlayerId] = useState(null);
  const openResult = results.find(({ playerId }) => playerId === openPlayerId);
  const decimalCount = countPointsDecimals(results);
  const columns = listOptionalColumns(tournament);
  const namesByPlayerId = new Map(results.map((result) => [result.playerId, result.displayName]));

  function renderRow(result) {
    const { playerId, displayName, finishPosition, points } = result;
    const entry = buildEntry(result);
    return (
      <tr key={playerId}>
        <td>
          <Rank rank={finishPosition} />
        </td>
        <td>
          <PlayerLabel
            displayName={displayName}
            detail={<ResultDetail result={result} namesByPlayerId={namesByPlayerId} />}
          />
        </td>
        {columns.map(({ label, format }) => (
          <td key={label} className={resultClasses.optional}>
            {format(entry)}
          </td>
        ))}
        <td className={classes.points}>
          <button
            type="button"
            className={`plain-button ${resultClasses.pointsButton}`}
            title={`See or adjust ${displayName}'s points`}
            aria-haspopup="dialog"
            data-adjusted={entry.adjustments.length > 0 || undefined}
            onClick={() => setOpenPlayerId(playerId)}
          >
            {formatPoints(points, { decimalCount })}
          </button>
        </td>
      </tr>
    );
  }

  return (
    <div className={resultClasses.container}>
      <table aria-label="Results" className={classes.table}>
        <thead>
          <tr>
            <th className={resultClasses.rankHeader}>Finish</th>
            <th>Player</th>
            {columns.map(({ label }) => (
              <th key={label} className={resultClasses.optional}>
                {label}
              </th>
            ))}
            <th className={resultClasses.pointsHeader}>Points</th>
          </tr>
        </thead>
        <tbody>{results.map(renderRow)}</tbody>
      </table>
      {openResult && (
        <PointsDialog
          tournament={tournament}
          result={openResult}
          onClose={() => setOpenPlayerId(null)}
        />
      )}
    </div>
  );
}
