import { formatCount, formatOrdinal, joinDisplayNames } from '@feltnight/domain/common';
import { formatKnockoutCount } from '@feltnight/domain/standings';
import { findRegistration } from '@feltnight/domain/tournament';
import { Button } from '@mantine/core';
import { useState } from 'react';
import { Avatar, Banner } from '../../../components/index.js';
import { Sheet } from '../components/Sheet.jsx';
import { useControl } from '../hooks/controlContext.js';
import { EliminatedActions } from './EliminatedActions.jsx';
import { KnockoutForm } from './KnockoutForm.jsx';
import { PlayerMenu } from './PlayerMenu.jsx';
import classes from './PlayerSheet.module.css';
import { usePlayerActions } from './usePlayerActions.js';

function describeRebuys({ rebuyStack, maxRebuyCount }, { buyIns }) {
  if (!rebuyStack || !maxRebuyCount) return formatCount(buyIns, 'buy-in');
  const remainingCount = maxRebuyCount - (buyIns - 1);
  return remainingCount > 0 ? `${formatCount(remainingCount, 'rebuy')} left` : 'No rebuys left';
}

function describePlayer({ tournament, registrations }, player) {
  const { status, tableNo, seatNo, finishPosition, eliminatorIds = [], knockoutCount } = player;
  const eliminators = eliminatorIds.map((playerId) => findRegistration(registrations, playerId));
  return [
    status === 'playing'
      ? `Table ${tableNo}, seat ${seatNo}`
      : `Out in ${formatOrdinal(finishPosition)}`,
    eliminators.length > 0 && `by ${joinDisplayNames(eliminators)}`,
    describeRebuys(tournament, player),
    player.addOnCount > 0 && 'Add-on',
    knockoutCount > 0 && formatKnockoutCount(knockoutCount),
  ]
    .filter(Boolean)
    .join(' · ');
}

function closeBeforeEach(actions, onClose) {
  const wrapAction =
    (action) =>
    (...parameters) => {
      onClose();
      action(...parameters);
    };
  return Object.fromEntries(
    Object.entries(actions).map(([name, action]) => [name, wrapAction(action)]),
  );
}

/** Every action on `player`. Each closes the sheet. */
export function PlayerSheet({ player, onClose }) {
  const control = useControl();
  const actions = closeBeforeEach(usePlayerActions(), onClose);
  const [initialPlayer] = useState(player);
  // Another organiser's knockout or rebuy hides the actions, so that a tap cannot repeat it.
  const hasChanged =
    player.status !== initialPlayer.status || player.buyIns !== initialPlayer.buyIns;
  const Actions = player.status === 'playing' ? KnockoutForm : EliminatedActions;
  const title = (
    <div className={classes.heading}>
      <Avatar displayName={player.displayName} size={46} />
      <div>
        {player.displayName}{' '}
        <span className={classes.summary}>{describePlayer(control, player)}</span>
      </div>
    </div>
  );
  return (
    <Sheet
      title={title}
      actions={!hasChanged && <PlayerMenu player={player} actions={actions} />}
      onClose={onClose}
    >
      {hasChanged ? (
        <Banner
          action={
            <Button variant="default" onClick={onClose}>
              OK
            </Button>
          }
        >
          Another organiser has just recorded something for {player.displayName}.
        </Banner>
      ) : (
        <Actions player={player} actions={actions} />
      )}
    </Sheet>
  );
}
