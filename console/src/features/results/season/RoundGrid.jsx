import { formatDate, formatOrdinal, formatPoints } from '@feltnight/domain/common';
import { countGridDecimals, listGridCells, listRounds } from '@feltnight/domain/season';
import { Link } from 'react-router';
import { PagedItems, PlayerLabel } from '../../../components/index.js';
import { buildClubPath } from '../../../navigation/clubContext.js';
import classes from './Season.module.css';

const PAGE_SIZE = 50;

function scrollToLatestRound(scroller) {
  if (scroller) scroller.scrollLeft = scroller.scrollWidth;
}

function ResultCell({ cell: { finishPosition, points, isDropped }, decimalCount }) {
  if (finishPosition === null) return <td className={classes.absent}>–</td>;
  const Points = isDropped ? 'del' : 'span';
  return (
    <td>
      <div className={classes.result} data-position={isDropped ? undefined : finishPosition}>
        <b>{formatOrdinal(finishPosition)}</b>{' '}
        <Points title={isDropped ? 'Dropped' : undefined}>
          {formatPoints(points, { decimalCount })}
        </Points>
      </div>
    </td>
  );
}

/** Each player's finish and points by round. `onSelect(playerId)` is called for a click on a name. */
export function RoundGrid({ standings, league, onSelect }) {
  const { clubId, rows } = standings;
  const decimalCount = countGridDecimals(standings);

  function renderRow(row) {
    const { playerId, displayName, rank, points } = row;
    return (
      <tr key={playerId}>
        <th scope="row" className={classes.player}>
          <button type="button" className="plain-button" onClick={() => onSelect(playerId)}>
            <PlayerLabel
              displayName={displayName}
              detail={`${formatOrdinal(rank)} · ${formatPoints(points, { decimalCount })}`}
            />
          </button>
        </th>
        {listGridCells(standings, rows.indexOf(row), league).map((cell) => (
          <ResultCell key={cell.tournamentId} cell={cell} decimalCount={decimalCount} />
        ))}
      </tr>
    );
  }

  return (
    <PagedItems items={rows} pageSize={PAGE_SIZE}>
      {(pageRows) => (
        <div ref={scrollToLatestRound} className={classes.scroller}>
          <table aria-label="Results by night" className={classes.grid}>
            <thead>
              <tr>
                <th scope="col" className={classes.player}>
                  Player
                </th>
                {listRounds(standings).map(({ tournamentId, roundNumber, title, startsAt }) => (
                  <th key={tournamentId} scope="col">
                    <Link
                      to={buildClubPath(clubId, 'tournaments', tournamentId, 'results')}
                      title={title}
                      className={classes.round}
                    >
                      <b>{roundNumber}</b> <span>{formatDate(startsAt, 'dayMonth')}</span>
                    </Link>
                  </th>
                ))}
              </tr>
            </thead>
            <tbody>{pageRows.map(renderRow)}</tbody>
          </table>
        </div>
      )}
    </PagedItems>
  );
}
