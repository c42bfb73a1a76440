import { countPointsDecimals, formatOrdinal, formatPoints } from '@feltnight/domain/common';
import {
  mapOrderPositions,
  removeFromOrder,
  swapInOrder,
  toggleTie,
} from '@feltnight/domain/resultForms';
import { useProgressiveList } from '../../../hooks/useProgressiveList.js';
import { EliminatorCell } from './EliminatorCell.jsx';
import classes from './ResultForm.module.css';
import { ResultRow } from './ResultRow.jsx';

const INITIAL_ROW_COUNT = 24;
const BUY_INS_COLUMN = { name: 'buyIns', label: 'Buy-ins' };
const ADD_ONS_COLUMN = { name: 'addOnCount', label: 'Add-ons' };
const KNOCKOUTS_COLUMN = { name: 'knockoutCount', label: 'Knockouts', maxDecimalCount: 2 };
const POINTS_COLUMN = { name: 'points', label: 'Points', maxDecimalCount: 2, isSigned: true };

// A night that was run on the clock derives its knockout counts from who put each player out.
function listColumns({ startedAt, results, pointsSystem }, hasExtras) {
  return [
    BUY_INS_COLUMN,
    hasExtras && ADD_ONS_COLUMN,
    hasExtras && !startedAt && KNOCKOUTS_COLUMN,
    results && !pointsSystem && POINTS_COLUMN,
  ].filter(Boolean);
}

function describeChange(results, { playerId }, position) {
  if (!results) return null;
  const result = results.find((other) => other.playerId === playerId);
  if (!result) return 'added';
  return result.finishPosition === position ? null : `was ${formatOrdinal(result.finishPosition)}`;
}

/** The finishing order of a `useResultForm`, with each player's counts. */
export function ResultRows({ resultForm }) {
  const { form, tournament, order, setOrder, hasExtras, previewsByPlayerId } = resultForm;
  const renderedPlayers = useProgressiveList(order, INITIAL_ROW_COUNT);
  const columns = listColumns(tournament, hasExtras);
  const decimalCount = countPointsDecimals([...previewsByPlayerId.values()]);
  const positionsByPlayerId = mapOrderPositions(order);

  function renderRow(player, index) {
    const { playerId } = player;
    const preview = previewsByPlayerId.get(playerId);
    const position = preview?.finishPosition ?? positionsByPlayerId.get(playerId);
    const points = preview && formatPoints(preview.points, { decimalCount });
    const details = [
      points && `${points} pts`,
      describeChange(tournament.results, player, position),
    ];
    const createMove = (otherIndex) =>
      order[otherIndex] && (() => setOrder(swapInOrder(order, index, otherIndex)));
    return (
      <ResultRow
        key={playerId}
        control={form.control}
        player={player}
        previousPlayer={order[index - 1]}
        position={position}
        detail={details.filter(Boolean).join(' · ')}
        columns={columns}
        placeholders={{ points }}
        onMoveUp={createMove(index - 1)}
        onMoveDown={createMove(index + 1)}
        onToggleTie={() => setOrder(toggleTie(order, playerId))}
        onRemove={() => setOrder(removeFromOrder(order, playerId))}
      >
        {hasExtras && tournament.startedAt && (
          <EliminatorCell control={form.control} player={player} order={order} />
        )}
      </ResultRow>
    );
  }

  return (
    <ol aria-label="Finishing order" className={`plain-list ${classes.rows}`}>
      {renderedPlayers.map(renderRow)}
    </ol>
  );
}
