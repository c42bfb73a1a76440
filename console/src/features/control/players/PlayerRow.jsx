import { formatCount, formatOrdinal } from '@feltnight/domain/common';
import { formatShortSeat } from '@feltnight/domain/seating';
import { memo } from 'react';
import { PlayerLabel } from '../../../components/index.js';
import rowClasses from '../../../components/Rows.module.css';
import { SingleClickButton } from '../components/SingleClickButton.jsx';
import classes from './PlayerRow.module.css';
import { WaitingMark } from './WaitingMark.jsx';

function describePlayer(player) {
  return [
    player.status === 'playing'
      ? formatShortSeat(player)
      : `Out in ${formatOrdinal(player.finishPosition)}`,
    player.buyIns > 1 && formatCount(player.buyIns, 'buy-in'),
    player.addOnCount > 0 && 'Add-on',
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
  isWaiting,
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
        {isWaiting && <WaitingMark />}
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
