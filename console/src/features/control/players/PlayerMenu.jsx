import { formatNumber } from '@feltnight/domain/common';
import { listKnockouts } from '@feltnight/domain/tournament';
import { mdiAccountRemove, mdiPlusMinusVariant, mdiPokerChip, mdiTarget, mdiUndo } from '@mdi/js';
import { ActionMenu, ActionMenuItem } from '../../../components/index.js';
import { useControl } from '../hooks/controlContext.js';
import { useOpenDialog } from '../hooks/dialogContext.js';

/** The rarer actions on `player`. `actions` are those of `usePlayerActions`. */
export function PlayerMenu({ player, actions }) {
  const { tournament, isConnected } = useControl();
  const openDialog = useOpenDialog();
  const { playerId, status, buyIns } = player;
  return (
    <ActionMenu label={`More actions for ${player.displayName}`}>
      {status === 'playing' && tournament.rebuyStack > 0 && (
        <ActionMenuItem icon={mdiPokerChip} onClick={() => actions.addRebuy(player)}>
          Rebuy {formatNumber(tournament.rebuyStack)} chips, not out
        </ActionMenuItem>
      )}
      {buyIns > 1 && (
        <ActionMenuItem icon={mdiUndo} onClick={() => actions.undoRebuy(player)}>
          Undo the last rebuy
        </ActionMenuItem>
      )}
      {tournament.isKnockoutCreditEnabled && listKnockouts(player).length > 0 && (
        <ActionMenuItem icon={mdiTarget} onClick={() => openDialog('credit', playerId)}>
          Change who knocked them out
        </ActionMenuItem>
      )}
      <ActionMenuItem
        icon={mdiPlusMinusVariant}
        onClick={() => openDialog('adjustments', playerId)}
      >
        Adjust points
      </ActionMenuItem>
      <ActionMenuItem
        icon={mdiAccountRemove}
        isDestructive
        disabled={!isConnected}
        onClick={() => actions.removeEntrant(player)}
      >
        Didn&apos;t play
      </ActionMenuItem>
    </ActionMenu>
  );
}
