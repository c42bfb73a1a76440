import { WITHDRAW_PLAYER } from '@feltnight/api/operations';
import { isInProgress } from '@feltnight/domain/clock';
import { formatDate, formatOrdinal } from '@feltnight/domain/common';
import { formatShortSeat } from '@feltnight/domain/seating';
import { useIsOnline, useServerTime } from '@feltnight/state';
import { Loader } from '@mantine/core';
import { mdiClose } from '@mdi/js';
import { Icon, PlayerLabel, requestConfirmation, showOutcome } from '../../../components/index.js';
import { useClubOperation } from '../../../navigation/clubContext.js';
import classes from './RosterList.module.css';

function describeWithdrawal({ title, waitingList }, isWaiting) {
  if (isWaiting) return `They lose their place on the waiting list for ${title}.`;
  if (waitingList.length === 0) return `Their seat at ${title} becomes free.`;
  return `Their seat at ${title} goes to ${waitingList[0].displayName}, who is first in line.`;
}

function WithdrawButton({ tournament, player: { playerId, displayName }, isWaiting }) {
  const isOnline = useIsOnline();
  const request = useClubOperation(WITHDRAW_PLAYER);

  async function withdrawPlayer() {
    const isConfirmed = await requestConfirmation({
      title: `Withdraw ${displayName}?`,
      message: describeWithdrawal(tournament, isWaiting),
      confirmLabel: 'Withdraw',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const outcome = await request.execute({ tournamentId: tournament.id, playerId, isWaiting });
    showOutcome(outcome, `${displayName} is withdrawn.`);
  }

  return (
    <button
      type="button"
      className={`plain-button ${classes.withdrawButton}`}
      aria-label={`Withdraw ${displayName}`}
      title="Withdraw"
      disabled={!isOnline || request.isPending}
      onClick={withdrawPlayer}
    >
      {request.isPending ? <Loader size="xs" color="gray" /> : <Icon path={mdiClose} />}
    </button>
  );
}

function describeRegistration(tournament, registration, nowMs) {
  const { status, finishPosition, userId, createdAt } = registration;
  if (isInProgress(tournament) && status !== 'registered') {
    return status === 'playing'
      ? formatShortSeat(registration)
      : `Out in ${formatOrdinal(finishPosition)}`;
  }
  const date = formatDate(createdAt, 'dayMonth', nowMs);
  return userId ? `Registered ${date}` : `Guest · ${date}`;
}

/** `players` are registrations, or the entries of the waiting list when `isWaiting` is set. */
export function RosterList({ tournament, players, isWaiting = false }) {
  const nowMs = useServerTime();
  return (
    <ul
      aria-label={isWaiting ? 'Waiting list' : 'Registered players'}
      className={`plain-list ${classes.list}`}
    >
      {players.map((player, index) => (
        <li key={player.playerId} className={classes.item}>
          <PlayerLabel
            flex={1}
            displayName={player.displayName}
            detail={
              isWaiting
                ? `${formatOrdinal(index + 1)} in line`
                : describeRegistration(tournament, player, nowMs)
            }
          />
          {tournament.state === 'scheduled' && (
            <WithdrawButton tournament={tournament} player={player} isWaiting={isWaiting} />
          )}
        </li>
      ))}
    </ul>
  );
}
