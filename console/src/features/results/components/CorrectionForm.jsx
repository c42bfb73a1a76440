import { correctionFormSchema } from '@feltnight/domain/standings';
import { yupResolver } from '@hookform/resolvers/yup';
import { Button, Group, NativeSelect, Stack } from '@mantine/core';
import { useState } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import {
  Banner,
  ErrorBanner,
  FormField,
  listLeagueOptions,
  Panel,
  requestDiscardConfirmation,
  showSuccess,
  useUnsavedChangesGuard,
} from '../../../components/index.js';
import { useCommandRequest } from '../../commands/queue/useSubmitCommand.js';
import classes from './Correction.module.css';
import { CorrectionRow } from './CorrectionRow.jsx';

function buildFormValues({ leagueId, results }, leagues) {
  return {
    leagueId: leagues.some(({ id }) => id === leagueId) ? leagueId : '',
    players: results.map(({ playerId, displayName, finishPosition, buyIns }) => ({
      playerId,
      displayName,
      storedPosition: finishPosition,
      buyIns,
    })),
  };
}

function buildCommand({ leagueId, players }) {
  return {
    type: 'correctResults',
    rankedPlayerIds: players.map(({ playerId }) => playerId),
    buyInsByPlayerId: Object.fromEntries(players.map(({ playerId, buyIns }) => [playerId, buyIns])),
    leagueId: leagueId || null,
  };
}

export function CorrectionForm({ tournament, leagues, onClose }) {
  const request = useCommandRequest(tournament, 'Results corrected');
  const [initialTournament] = useState(tournament);
  const initialValues = buildFormValues(initialTournament, leagues);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: initialValues,
    resolver: yupResolver(correctionFormSchema),
  });
  const { fields, move } = useFieldArray({ control, name: 'players' });
  const { isDirty } = formState;
  useUnsavedChangesGuard(isDirty);
  const hasNewerCorrection =
    JSON.stringify(buildFormValues(tournament, leagues)) !== JSON.stringify(initialValues);

  async function saveCorrection(values) {
    const { isSuccess } = await request.execute(buildCommand(values));
    if (!isSuccess) return;
    showSuccess('Results corrected. Points, standings and stats follow.');
    onClose();
  }

  async function cancelCorrection() {
    const canClose =
      !isDirty ||
      (await requestDiscardConfirmation({
        title: 'Discard this correction?',
        message: `The results of ${tournament.title} stay as they are.`,
      }));
    if (canClose) onClose();
  }

  return (
    <Panel
      title="Correct the results"
      description="Points stay with the position. The event log records what you change."
      pb={0}
    >
      <form noValidate onSubmit={handleSubmit(saveCorrection)}>
        <FormField
          control={control}
          name="leagueId"
          component={NativeSelect}
          label="League"
          autoFocus
          maw={360}
          mb="md"
          data={listLeagueOptions(leagues, 'No league')}
        />
        <ol aria-label="Finishing order" className="plain-list">
          {fields.map((player, index) => (
            <CorrectionRow
              key={player.id}
              control={control}
              player={player}
              index={index}
              results={initialTournament.results}
              onMove={move}
            />
          ))}
        </ol>
        <Stack gap="xs" className={classes.footer}>
          {hasNewerCorrection && !request.isPending && (
            <Banner tone="warning">
              These results changed while you were editing. Saving replaces that change.
            </Banner>
          )}
          <ErrorBanner error={request.error} />
          <Group justify="flex-end" gap="xs">
            <Button variant="default" onClick={cancelCorrection}>
              Cancel
            </Button>
            <Button type="submit" disabled={!isDirty} loading={request.isPending}>
              Save correction
            </Button>
          </Group>
        </Stack>
      </form>
    </Panel>
  );
}
