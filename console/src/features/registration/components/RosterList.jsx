import { formatDate, formatOrdinal } from '@feltnight/domain';
import { useIsOnline } from '@feltnight/state';
import { ActionIcon, Group, SimpleGrid } from '@mantine/core';
import { mdiClose } from '@mdi/js';
import { Icon, PlayerLabel, requestConfirmation, showOutcome } from '../../../components/index.js';
import { useClubOperation } from '../../../navigation/clubContext.js';

function describeWithdrawal({ title, waitingList }, isWaiting) {
  if (isWaiting) return `They lose their place on the waiting list for ${title}.`;
  if (waitingList.length === 0) return `Their seat at ${title} becomes free.`;
  return `Their seat at ${title} goes to ${waitingList[0].displayName}, who is first in line.`;
}

function WithdrawButton({ tournament, player: { playerId, displayName }, isWaiting }) {
  const isOnline = useIsOnline();
  const request = useClubOperation('withdrawPlayer');

  async function withdrawPlayer() {
    const isConfirmed = await requestConfirmation({
      title: `Withdraw ${displayName}?`,
      message: describeWithdrawal(tournament, isWaiting),
      confirmLabel: 'Withdraw',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const outcome = await request.execute({ tournamentId: tournament.id, playerId });
    showOutcome(outcome, `${displayName} is withdrawn.`);
  }

  return (
    <ActionIcon
      variant="subtle"
      aria-label={`Withdraw ${displayName}`}
      title="Withdraw"
      disabled={!isOnline}
      loading={request.isPending}
      onClick={withdrawPlayer}
    >
      <Icon path={mdiClose} />
    </ActionIcon>
  );
}

function describeRegistration({ userId, createdAt }) {
  const date = formatDate(createdAt, 'dayMonth');
  return userId ? `Registered ${date}` : `Guest · ${date}`;
}

/** `players` are registrations, or the entries of the waiting list when `isWaiting` is set. */
export function RosterList({ tournament, players, isWaiting }) {
  return (
    <SimpleGrid
      role="list"
      aria-label={isWaiting ? 'Waiting list' : 'Registered players'}
      minColWidth={204}
      spacing="xs"
    >
      {players.map((player, index) => (
        <Group
          key={player.playerId}
          role="listitem"
          wrap="nowrap"
          gap={0}
          mih={54}
          pl="xs"
          pr={4}
          bdrs="md"
          bd="1px solid var(--color-border)"
        >
          <PlayerLabel
            flex={1}
            displayName={player.displayName}
            detail={
              isWaiting ? `${formatOrdinal(index + 1)} in line` : describeRegistration(player)
            }
          />
          {tournament.state === 'scheduled' && (
            <WithdrawButton tournament={tournament} player={player} isWaiting={isWaiting} />
          )}
        </Group>
      ))}
    </SimpleGrid>
  );
}
