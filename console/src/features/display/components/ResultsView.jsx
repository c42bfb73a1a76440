import { formatCount, formatOrdinal, formatPoints } from '@feltnight/domain/common';
import { getAvatarColor, getInitial } from '@feltnight/theme';
import { mdiCrown } from '@mdi/js';
import { Icon } from '../../../components/index.js';
import { usePageRotation } from '../usePageRotation.js';
import { ListPanel, ListPanelRow } from './ListPanel.jsx';
import classes from './ResultsView.module.css';

const PODIUM_SIZE = 3;
const PAGE_SIZE = 12;

function PodiumStep({ displayName, finishPosition, points, index }) {
  return (
    <li className={classes.step}>
      {index === 0 && <Icon path={mdiCrown} size="7em" color="gold" />}
      <span
        aria-hidden
        className={classes.avatar}
        style={{ background: getAvatarColor(displayName) }}
      >
        {getInitial(displayName)}
      </span>
      <p className={classes.name}>{displayName}</p>
      <div className={classes.block}>
        <p>{formatOrdinal(finishPosition)}</p>
        <p>{formatPoints(points)} pts</p>
      </div>
    </li>
  );
}

/** The display of a finished tournament. `results` are in finishing order. */
export function ResultsView({ results }) {
  const { pageItems, pageLabel } = usePageRotation(results.slice(PODIUM_SIZE), PAGE_SIZE);
  return (
    <div className={classes.results}>
      <ol aria-label="Podium" className={classes.podium}>
        {results.slice(0, PODIUM_SIZE).map((result, index) => (
          <PodiumStep key={result.playerId} {...result} index={index} />
        ))}
      </ol>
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
              detail={formatPoints(points)}
            />
          ))}
        </ListPanel>
      )}
    </div>
  );
}
