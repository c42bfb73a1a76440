import { formatNumber, joinDisplayNames } from '@feltnight/domain/common';
import { listKnockoutOrder } from '@feltnight/domain/tournament';
import { Stack } from '@mantine/core';
import { SingleClickButton, WRAPPING_STYLES } from '../components/SingleClickButton.jsx';
import { useControl } from '../hooks/controlContext.js';
import { useOpenDialog } from '../hooks/dialogContext.js';

function ActionButton(props) {
  return <SingleClickButton variant="default" mih={52} styles={WRAPPING_STYLES} {...props} />;
}

function TieAction({ player, actions }) {
  const groups = listKnockoutOrder(useControl().registrations);
  const index = groups.findIndex((group) => group.includes(player));
  const tiedPlayers = groups[index].filter((other) => other !== player);
  if (tiedPlayers.length > 0) {
    return (
      <ActionButton onClick={() => actions.correctKnockout(player, { isUntied: true })}>
        Break the tie: above {joinDisplayNames(tiedPlayers)}
      </ActionButton>
    );
  }
  const previousGroup = groups[index - 1];
  if (!previousGroup) return null;
  const tiedWithPlayerId = previousGroup[0].playerId;
  return (
    <ActionButton onClick={() => actions.correctKnockout(player, { tiedWithPlayerId })}>
      Tie with {joinDisplayNames(previousGroup)}
    </ActionButton>
  );
}

/** The actions on a `player` who is out. `actions` are those of `usePlayerActions`. */
export function EliminatedActions({ player, actions }) {
  const { tournament } = useControl();
  const openDialog = useOpenDialog();
  return (
    <Stack gap="xs">
      {tournament.rebuyStack > 0 && (
        <ActionButton onClick={() => actions.addRebuy(player)}>
          Rebuy for {formatNumber(tournament.rebuyStack)} chips
        </ActionButton>
      )}
      {tournament.isKnockoutCreditEnabled && (
        <ActionButton onClick={() => openDialog('credit', player.playerId)}>
          Change who knocked them out
        </ActionButton>
      )}
      <TieAction player={player} actions={actions} />
      <ActionButton onClick={() => actions.undoKnockout(player)}>Undo the knockout</ActionButton>
    </Stack>
  );
}
