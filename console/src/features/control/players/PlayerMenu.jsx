import { formatCount, formatNumber, formatOrdinal } from '@feltnight/domain/common';
import { formatSeat } from '@feltnight/domain/seating';
import { listRemainingPlayers } from '@feltnight/domain/tournament';
import { Stack, Text } from '@mantine/core';
import { SingleClickButton } from '../components/SingleClickButton.jsx';
import { useControl } from '../hooks/controlContext.js';

/** Every action on `player`, as large buttons. `onClose` is called before the chosen action. */
export function PlayerMenu({ player, actions, onClose }) {
  const { tournament, registrations, isConnected } = useControl();
  const isPlaying = player.status === 'playing';
  const nextPosition = listRemainingPlayers(registrations).length;
  const bindAction = (action) => ({
    h: 52,
    onClick() {
      onClose();
      action(player);
    },
  });
  return (
    <Stack gap="xs">
      <Text c="dimmed">
        {isPlaying ? `At ${formatSeat(player)}` : `Out in ${formatOrdinal(player.finishPosition)}`}{' '}
        · {formatCount(player.buyIns, 'buy-in')}
      </Text>
      {isPlaying && (
        <SingleClickButton variant="danger" data-autofocus {...bindAction(actions.recordKnockout)}>
          Knock out in {formatOrdinal(nextPosition)}
        </SingleClickButton>
      )}
      {actions.addRebuy && (
        <SingleClickButton variant="default" {...bindAction(actions.addRebuy)}>
          Rebuy for {formatNumber(tournament.rebuyStack)} chips
        </SingleClickButton>
      )}
      {!isPlaying && (
        <SingleClickButton variant="default" {...bindAction(actions.undoKnockout)}>
          Undo the knockout
        </SingleClickButton>
      )}
      {player.buyIns > 1 && (
        <SingleClickButton variant="default" {...bindAction(actions.undoRebuy)}>
          Undo the last rebuy
        </SingleClickButton>
      )}
      <SingleClickButton
        variant="subtle"
        disabled={!isConnected}
        {...bindAction(actions.removeEntrant)}
      >
        Didn&apos;t play
      </SingleClickButton>
    </Stack>
  );
}
