import { DELETE_LEAGUE, REOPEN_LEAGUE, UNDO_RECALCULATION } from '@feltnight/api/operations';
import { mdiCalculator, mdiDelete, mdiPencil, mdiRestore, mdiUndo } from '@mdi/js';
import {
  ActionMenu,
  ActionMenuItem,
  requestConfirmation,
  showOutcome,
} from '../../../components/index.js';
import { useClubOperation } from '../../../navigation/clubContext.js';

/** `onOpenDialog(kind)` opens the `edit` or `recalculate` dialog. */
export function LeagueMenu({ league, today, onOpenDialog }) {
  const { id: leagueId, name, recalculation } = league;
  const deleteRequest = useClubOperation(DELETE_LEAGUE);
  const reopenRequest = useClubOperation(REOPEN_LEAGUE);
  const undoRequest = useClubOperation(UNDO_RECALCULATION);

  async function deleteLeague() {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${name}?`,
      message: 'A league can be deleted only while no tournament belongs to it.',
      confirmLabel: 'Delete league',
      isDestructive: true,
    });
    if (isConfirmed) showOutcome(await deleteRequest.execute({ leagueId }), `${name} deleted.`);
  }

  async function undoRecalculation() {
    const isConfirmed = await requestConfirmation({
      title: `Undo the recalculation of ${name}?`,
      message: 'Its tournaments go back to the points systems that they had. Corrections stay.',
      confirmLabel: 'Undo recalculation',
    });
    if (!isConfirmed) return;
    const outcome = await undoRequest.execute({ leagueId, recalculationId: recalculation.id });
    showOutcome(outcome, 'Recalculation undone.');
  }

  async function reopenLeague() {
    showOutcome(await reopenRequest.execute({ leagueId }), `${name} reopened.`);
  }

  return (
    <ActionMenu
      label={`More actions for ${name}`}
      isLoading={[deleteRequest, reopenRequest, undoRequest].some(({ isPending }) => isPending)}
    >
      <ActionMenuItem icon={mdiPencil} onClick={() => onOpenDialog('edit')}>
        Edit
      </ActionMenuItem>
      <ActionMenuItem icon={mdiCalculator} onClick={() => onOpenDialog('recalculate')}>
        Recalculate points
      </ActionMenuItem>
      {recalculation && (
        <ActionMenuItem icon={mdiUndo} onClick={undoRecalculation}>
          Undo the recalculation
        </ActionMenuItem>
      )}
      {Boolean(league.closedAt) && league.endDate >= today && (
        <ActionMenuItem icon={mdiRestore} onClick={reopenLeague}>
          Reopen season
        </ActionMenuItem>
      )}
      <ActionMenuItem icon={mdiDelete} isDestructive onClick={deleteLeague}>
        Delete
      </ActionMenuItem>
    </ActionMenu>
  );
}
