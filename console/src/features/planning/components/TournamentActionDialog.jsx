import {
  CANCEL_TOURNAMENT_SERIES,
  DELETE_DRAFT_TOURNAMENT,
  PUBLISH_TOURNAMENT,
} from '@feltnight/api/operations';
import { isInProgress } from '@feltnight/domain/clock';
import { formatCount, formatDate } from '@feltnight/domain/common';
import { useApi, useRequest, useServerTime } from '@feltnight/state';
import { Button, Modal, Stack, Text } from '@mantine/core';
import { useState } from 'react';
import { useNavigate } from 'react-router';
import { Banner, DialogActions, ErrorBanner, showSuccess } from '../../../components/index.js';
import { useDocumentId } from '../../../hooks/useDocumentId.js';
import { buildClubPath, useClubOperation } from '../../../navigation/clubContext.js';
import { useSubmitCommand } from '../../commands/queue/useSubmitCommand.js';
import { useLaterTournaments } from '../useLaterTournaments.js';
import { SeriesScopeField } from './SeriesScopeField.jsx';

const isDraft = ({ state }) => state === 'draft';

/**
 * Confirms `request` for `tournament`, and offers to include the later nights of its series that
 * pass `isAffected`. It renders the live tournament, so its text stays true while it is open.
 */
function ActionDialog({
  tournament,
  request,
  isAffected = () => true,
  title,
  confirmLabel,
  cancelLabel,
  outcome,
  isDestructive,
  onSuccess,
  onClose,
  children,
}) {
  const laterCount = useLaterTournaments(tournament).filter(isAffected).length;
  const [includesLater, setIncludesLater] = useState(false);

  async function confirmAction() {
    const { isSuccess } = await request.execute({ tournamentId: tournament.id, includesLater });
    if (!isSuccess) return;
    const laterText = includesLater ? ` and ${formatCount(laterCount, 'later night')}` : '';
    showSuccess(`${tournament.title}${laterText} ${outcome}.`);
    onClose();
    onSuccess?.();
  }

  return (
    <Modal opened title={title} onClose={onClose}>
      <Stack gap="sm">
        {children}
        <SeriesScopeField
          laterCount={laterCount}
          value={includesLater}
          onChange={setIncludesLater}
        />
        <ErrorBanner error={request.error} />
        <DialogActions cancelLabel={cancelLabel} onCancel={onClose}>
          <Button
            variant={isDestructive ? 'danger' : 'filled'}
            data-autofocus={!isDestructive || undefined}
            loading={request.isPending}
            onClick={confirmAction}
          >
            {confirmLabel}
          </Button>
        </DialogActions>
      </Stack>
    </Modal>
  );
}

export function PublishDialog(props) {
  const { title, startsAt } = props.tournament;
  const nowMs = useServerTime();
  const startText = formatDate(startsAt, 'dateTime', nowMs);
  return (
    <ActionDialog
      {...props}
      request={useClubOperation(PUBLISH_TOURNAMENT)}
      isAffected={isDraft}
      title={`Publish ${title}?`}
      confirmLabel="Publish"
      outcome="published"
    >
      {startsAt > nowMs ? (
        <Text c="dimmed">
          Members can register until {startText}. It is announced in the app, and by e-mail to
          confirmed addresses.
        </Text>
      ) : (
        <Banner tone="warning">
          Its start, {startText}, has passed. It is still announced, but members can't register
          themselves.
        </Banner>
      )}
    </ActionDialog>
  );
}

function describeCancellation(tournament) {
  if (isDraft(tournament)) return 'It moves to the cancelled list.';
  if (!isInProgress(tournament))
    return 'Registered and waiting members are told in the app, and by e-mail if their address is confirmed.';
  return 'The clock stops on every screen. It gives no points and no buy-in figures.';
}

export function CancelDialog(props) {
  const { tournament } = props;
  const api = useApi();
  const commandId = useDocumentId();
  const submitCommand = useSubmitCommand();
  const { clubId, title } = tournament;
  const request = useRequest(({ tournamentId, includesLater }) =>
    includesLater
      ? api.executeOperation(CANCEL_TOURNAMENT_SERIES, { clubId, tournamentId, commandId })
      : submitCommand(tournament, { type: 'cancelTournament' }, `${title} cancelled`),
  );
  return (
    <ActionDialog
      {...props}
      request={request}
      title={`Cancel ${title}?`}
      confirmLabel="Cancel tournament"
      cancelLabel="Keep it"
      outcome="cancelled"
      isDestructive
    >
      <Text c="dimmed">{describeCancellation(tournament)} This can't be undone.</Text>
    </ActionDialog>
  );
}

export function DeleteDraftDialog(props) {
  const { title, clubId } = props.tournament;
  const navigate = useNavigate();
  return (
    <ActionDialog
      {...props}
      request={useClubOperation(DELETE_DRAFT_TOURNAMENT)}
      isAffected={isDraft}
      title={`Delete the draft ${title}?`}
      confirmLabel="Delete draft"
      outcome="deleted"
      isDestructive
      onSuccess={() => navigate(buildClubPath(clubId, 'tournaments'), { replace: true })}
    >
      <Text c="dimmed">No player has seen it. This can't be undone.</Text>
    </ActionDialog>
  );
}
