import {
  countPointsDecimals,
  formatCount,
  formatOrdinal,
  formatPoints,
} from '@feltnight/domain/common';
import { listWinners } from '@feltnight/domain/tournament';
import { mdiCrown } from '@mdi/js';
import { Icon } from '../../../components/index.js';
import { usePageRotation } from '../usePageRotation.js';
import { DisplayAvatar } from './DisplayAvatar.jsx';
import { ListPanel, ListPanelRow } from './ListPanel.jsx';
import classes from './ResultsView.module.css';

const PODIUM_SIZE = 3;
const PAGE_SIZE = 12;
const WINNER_PAGE_SIZE = 10;

function Podium({ results, decimalCount }) {
  return (
    <ol aria-label="Podium" className={classes.podium}>
      {results.map(({ playerId, displayName, finishPosition, points }) => (
        <li key={playerId} className={classes.step} data-position={finishPosition}>
          {finishPosition === 1 && <Icon path={mdiCrown} size="7em" color="gold" />}
          <DisplayAvatar displayName={displayName} className={classes.avatar} />
          <p className={classes.name}>{displayName}</p>
          <div className={classes.block}>
            <p>{formatOrdinal(finishPosition)}</p>
            <p>{formatPoints(points, { decimalCount })} pts</p>
          </div>
        </li>
      ))}
    </ol>
  );
}

function JointWinners({ winners, decimalCount }) {
  const { pageItems } = usePageRotation(winners, WINNER_PAGE_SIZE);
  return (
    <section aria-label="Joint winners" className={classes.winners}>
      <Icon path={mdiCrown} size="9em" color="gold" />
      <h2>Joint winners</h2>
      <ul data-dense={winners.length > PODIUM_SIZE || undefined}>
        {pageItems.map(({ playerId, displayName, points }) => (
          <li key={playerId} className={classes.step} data-position={1}>
            <DisplayAvatar displayName={displayName} className={classes.avatar} />
            <p className={classes.name}>{displayName}</p>
            <p className={classes.points}>{formatPoints(points, { decimalCount })} pts</p>
          </li>
        ))}
      </ul>
    </section>
  );
}

/** The display of a finished tournament. `results` are in finishing order. */
export function ResultsView({ results }) {
  const winners = listWinners(results);
  const decimalCount = countPointsDecimals(results);
  const isTie = winners.length > 1;
  const otherResults = results.slice(isTie ? winners.length : PODIUM_SIZE);
  const { pageItems, pageLabel } = usePageRotation(otherResults, PAGE_SIZE);
  return (
    <div className={classes.results}>
      {isTie ? (
        <JointWinners winners={winners} decimalCount={decimalCount} />
      ) : (
        <Podium results={results.slice(0, PODIUM_SIZE)} decimalCount={decimalCount} />
      )}
      {pageItems.length > 0 && (
        <ListPanel
          title="Results"
          caption={pageLabel ?? formatCount(results.length, 'entrant')}
          className={classes.list}
        >
          {pageItems.map(({ playerId, finishPosition, displayName, points }) => (
            <ListPanelRow
              key={playerId}
              number={finishPosition}
              name={displayName}
              detail={formatPoints(points, { decimalCount })}
            />
          ))}
        </ListPanel>
      )}
    </div>
  );
}
