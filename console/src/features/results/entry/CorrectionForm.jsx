import { getResultsVersion } from '@feltnight/domain/tournament';
import { Button, Stack } from '@mantine/core';
import { useState } from 'react';
import {
  Banner,
  FormActions,
  Panel,
  requestDiscardConfirmation,
  showSuccess,
} from '../../../components/index.js';
import { useCommandRequest } from '../../commands/queue/useSubmitCommand.js';
import { AddEntrantButton } from './AddEntrantButton.jsx';
import { DetailFields } from './DetailFields.jsx';
import { ResultRows } from './ResultRows.jsx';
import { useResultForm } from './useResultForm.js';

function CorrectionFields({ tournament, isOutdated, registrations, leagues, onReload, onClose }) {
  const request = useCommandRequest(tournament, 'Results corrected');
  const resultForm = useResultForm({ tournament, registrations, leagues });
  const { form, isDirty, order, orderError } = resultForm;
  const hasConflict = isOutdated && !request.isPending;

  async function saveCorrection(values) {
    const { isSuccess } = await request.execute(resultForm.buildCommand(values));
    if (!isSuccess) return;
    showSuccess('Results corrected. Points, standings and stats follow.');
    onClose();
  }

  async function cancelCorrection() {
    const canClose =
      !isDirty ||
      request.isPending ||
      (await requestDiscardConfirmation({
        title: 'Discard this correction?',
        message: `The results of ${tournament.title} stay as they are.`,
      }));
    if (canClose) onClose();
  }

  return (
    <form noValidate aria-label="Correct the results" onSubmit={form.handleSubmit(saveCorrection)}>
      <Stack>
        <DetailFields resultForm={resultForm} leagues={leagues} />
        <Panel
          title="Correct the results"
          description={`${tournament.pointsSystem ? 'The night is scored again' : 'Imported points stay with the position'}, and the event log records what you change.`}
          actions={
            <AddEntrantButton entrants={order} onAdd={resultForm.addPlayer}>
              Add an entrant
            </AddEntrantButton>
          }
          pb="xs"
        >
          <ResultRows resultForm={resultForm} />
        </Panel>
      </Stack>
      <FormActions error={hasConflict ? null : request.error}>
        {orderError && (
          <Banner tone="danger" w="100%">
            {orderError}
          </Banner>
        )}
        {hasConflict && (
          <Banner
            tone="warning"
            w="100%"
            action={
              <Button variant="default" onClick={onReload}>
                Start from theirs
              </Button>
            }
          >
            Another organiser changed these results while you were editing.
          </Banner>
        )}
        <Button variant="default" onClick={cancelCorrection}>
          {request.isPending ? 'Close' : 'Cancel'}
        </Button>
        <Button type="submit" disabled={!isDirty || hasConflict} loading={request.isPending}>
          Save correction
        </Button>
      </FormActions>
    </form>
  );
}

/** Edits `tournament` as it was when the form opened, and saves over no later correction. */
export function CorrectionForm({ tournament, ...props }) {
  const [editedTournament, setEditedTournament] = useState(tournament);
  const version = getResultsVersion(editedTournament);
  return (
    <CorrectionFields
      key={version}
      tournament={editedTournament}
      isOutdated={version !== getResultsVersion(tournament)}
      onReload={() => setEditedTournament(tournament)}
      {...props}
    />
  );
}
