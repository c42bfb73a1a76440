import { DELETE_DRAFT_TOURNAMENT, PUBLISH_TOURNAMENT } from '@feltnight/api/operations';
import { isInProgress } from '@feltnight/domain/clock';
import { formatDate } from '@feltnight/domain/common';
import { useRequest } from '@feltnight/state';
import { useNavigate } from 'react-router';
import { requestConfirmation, showOutcome } from '../../components/index.js';
import { buildClubPath, useClubOperation } from '../../navigation/clubContext.js';
import { useSubmitCommand } from '../commands/queue/useSubmitCommand.js';

function describeCancellation(tournament) {
  if (tournament.state === 'draft') return 'It moves to the cancelled list.';
  if (!isInProgress(tournament)) return 'Registered players are notified.';
  return 'The clock stops and the players are notified. It gives no points and no buy-in figures.';
}

/** Returns the actions on a tournament's page. Each asks first and reports its outcome. */
export function useTournamentActions(tournament) {
  const { id: tournamentId, clubId, title, startsAt } = tournament;
  const navigate = useNavigate();
  const publishRequest = useClubOperation(PUBLISH_TOURNAMENT);
  const deleteRequest = useClubOperation(DELETE_DRAFT_TOURNAMENT);
  const submitCommand = useSubmitCommand();
  const cancelRequest = useRequest(() =>
    submitCommand(tournament, { type: 'cancelTournament' }, `${title} cancelled`),
  );

  async function confirmAndExecute(request, successMessage, confirmation) {
    if (!(await requestConfirmation(confirmation))) return false;
    const outcome = await request.execute({ tournamentId });
    showOutcome(outcome, successMessage);
    return outcome.isSuccess;
  }

  const publishDraft = () =>
    confirmAndExecute(publishRequest, `${title} published.`, {
      title: `Publish ${title}?`,
      message: `Members are notified, and can register until ${formatDate(startsAt, 'dateTime')}.`,
      confirmLabel: 'Publish',
    });

  const cancelTournament = () =>
    confirmAndExecute(cancelRequest, `${title} cancelled.`, {
      title: `Cancel ${title}?`,
      message: `${describeCancellation(tournament)} This can't be undone.`,
      confirmLabel: 'Cancel tournament',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });

  async function deleteDraft() {
    const isDeleted = await confirmAndExecute(deleteRequest, `${title} deleted.`, {
      title: `Delete the draft ${title}?`,
      message: "No player has seen it. This can't be undone.",
      confirmLabel: 'Delete draft',
      isDestructive: true,
    });
    if (isDeleted) navigate(buildClubPath(clubId, 'tournaments'), { replace: true });
  }

  return {
    publishDraft,
    cancelTournament,
    deleteDraft,
    isPublishing: publishRequest.isPending,
    isRemoving: cancelRequest.isPending || deleteRequest.isPending,
  };
}
