import {
  countPointsDecimals,
  createRange,
  formatPoints,
  formatPointsGain,
} from '@feltnight/domain/common';
import { calculateRankChange, findLastQualifiedIndex } from '@feltnight/domain/standings';
import { useTickCount } from '../usePageRotation.js';
import { DisplayAvatar } from './DisplayAvatar.jsx';
import classes from './LeaguePanel.module.css';

const PAGE_SIZE = 7;
const PAGE_DURATION_MS = 10_000;

function LeagueRow({ row, decimalCount, isLastQualifier }) {
  const { rank, displayName, points, tournamentPoints, isStillIn } = row;
  const rankGain = calculateRankChange(row);
  return (
    <li className={classes.row} data-last-qualifier={isLastQualifier || undefined}>
      <span className={classes.rank}>{rank}</span>
      <DisplayAvatar displayName={displayName} className={classes.avatar} />
      <span className={classes.name}>{displayName}</span>
      {isStillIn && <span role="img" aria-label="Still in" className={classes.stillIn} />}
      {rankGain > 0 && <small className={classes.gain}>▲ {rankGain}</small>}
      <small className={classes.tonight}>
        {tournamentPoints !== null && formatPointsGain(tournamentPoints, { decimalCount })}
      </small>
      <span className={classes.points}>{formatPoints(points, { decimalCount })}</span>
    </li>
  );
}

/** Shows the leaders half of the time, and in between each other page with an entrant. */
function usePageRows(rows) {
  const tickCount = useTickCount(PAGE_DURATION_MS);
  const [firstPage, ...laterPages] = createRange(Math.ceil(rows.length / PAGE_SIZE)).map(
    // The last page overlaps the one before, so that the panel keeps its height.
    (pageIndex) => rows.slice(0, (pageIndex + 1) * PAGE_SIZE).slice(-PAGE_SIZE),
  );
  const pages = laterPages.filter((page) => page.some((row) => row.tournamentPoints !== null));
  if (tickCount % 2 === 0 || pages.length === 0) return firstPage;
  return pages[Math.floor(tickCount / 2) % pages.length];
}

/** `rows` are those of `calculateLiveStandings`, and not empty. */
export function LeaguePanel({ rows, caption }) {
  const pageRows = usePageRows(rows);
  const decimalCount = countPointsDecimals(pageRows);
  const lastQualifier = rows[findLastQualifiedIndex(rows)];
  return (
    <section aria-label="The league as it stands" className={classes.panel}>
      <header>
        <h2>The league as it stands</h2>
        <p>{caption}</p>
      </header>
      <ol>
        {pageRows.map((row) => (
          <LeagueRow
            key={row.playerId}
            row={row}
            decimalCount={decimalCount}
            isLastQualifier={row === lastQualifier}
          />
        ))}
      </ol>
    </section>
  );
}
