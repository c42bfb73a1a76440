import { formatCount, formatOrdinal } from '@feltnight/domain/common';
import { formatShortSeat } from '@feltnight/domain/seating';
import { mdiChevronRight, mdiCloudSyncOutline } from '@mdi/js';
import { memo } from 'react';
import { Icon, PlayerLabel } from '../../../components/index.js';
import rowClasses from '../../../components/Rows.module.css';
import { SingleClickButton } from '../components/SingleClickButton.jsx';
import classes from './PlayerRow.module.css';

function describePlayer(player) {
  return [
    player.status === 'playing'
      ? formatShortSeat(player)
      : `Out in ${formatOrdinal(player.finishPosition)}`,
    player.buyIns > 1 && formatCount(player.buyIns, 'buy-in'),
    player.userId === null && 'Guest',
  ]
    .filter(Boolean)
    .join(' · ');
}

function RowAction(props) {
  return <SingleClickButton as="button" className={`plain-button ${classes.action}`} {...props} />;
}

/** Each handler receives `player`. `onRebuy` is null when the tournament has no rebuys. */
export const PlayerRow = memo(function PlayerRow({
  player,
  isDelayed,
  onOpen,
  onRebuy,
  onKnockout,
}) {
  const { displayName, status } = player;
  return (
    <li className={rowClasses.row}>
      <button
        type="button"
        className={`plain-button ${rowClasses.rowButton}`}
        aria-haspopup="dialog"
        onClick={() => onOpen(player)}
      >
        <PlayerLabel displayName={displayName} detail={describePlayer(player)} flex={1} />
        {isDelayed && (
          <span
            role="img"
            aria-label="Waiting to be sent"
            title="Waiting to be sent"
            className={classes.icon}
          >
            <Icon path={mdiCloudSyncOutline} color="warning" />
          </span>
        )}
        <span className={classes.chevron}>
          <Icon path={mdiChevronRight} size={22} color="textSecondary" />
        </span>
      </button>
      {onRebuy && (
        <RowAction aria-label={`Rebuy for ${displayName}`} onClick={() => onRebuy(player)}>
          Rebuy
        </RowAction>
      )}
      {status === 'playing' && (
        <RowAction
          data-destructive
          aria-label={`Knock out ${displayName}`}
          onClick={() => onKnockout(player)}
        >
          Knock out
        </RowAction>
      )}
    </li>
  );
});
