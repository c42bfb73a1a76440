import { SAVE_TOURNAMENT } from '@feltnight/api/operations';
import { describeError } from '@feltnight/domain/common';
import { tournamentSchema } from '@feltnight/domain/planning';
import { yupResolver } from '@hookform/resolvers/yup';
import { Button, Grid, Stack } from '@mantine/core';
import { mdiSend } from '@mdi/js';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Link, useNavigate } from 'react-router';
import {
  FormActions,
  Icon,
  PageHeader,
  Panel,
  showSuccess,
  TournamentStateBadge,
  useUnsavedChangesGuard,
} from '../../../components/index.js';
import { useDocumentId } from '../../../hooks/useDocumentId.js';
import { buildClubPath, useClub, useClubOperation } from '../../../navigation/clubContext.js';
import { StructureField } from './StructureField.jsx';
import { PlayFields, ScheduleFields } from './TournamentFields.jsx';

/** Edits `tournament`, or creates one when it is null. */
export function TournamentForm({ tournament, initialValues, leagues, structures }) {
  const navigate = useNavigate();
  const tournamentId = useDocumentId(tournament?.id);
  const listPath = buildClubPath(useClub().id, 'tournaments');
  const detailPath = `${listPath}/${tournamentId}`;
  const backPath = tournament ? detailPath : listPath;
  const isPublished = Boolean(tournament) && tournament.state !== 'draft';

  const saveRequest = useClubOperation(SAVE_TOURNAMENT);
  const [isPublishing, setIsPublishing] = useState(false);
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: initialValues,
    resolver: yupResolver(tournamentSchema),
  });
  const allowNavigation = useUnsavedChangesGuard(formState.isDirty);

  async function saveTournament(values, shouldPublish) {
    setIsPublishing(shouldPublish);
    const input = { ...values, tournamentId, shouldPublish };
    const { isSuccess, error } = await saveRequest.execute(input);
    if (error?.code === 'capacity-below-registered') {
      setError('capacity', { message: describeError(error) }, { shouldFocus: true });
    }
    if (!isSuccess) return;
    showSuccess(`${values.title} ${shouldPublish ? 'published' : 'saved'}.`);
    allowNavigation();
    navigate(detailPath, { replace: true });
  }

  // Enter in a field saves. Publishing notifies the whole club, so it takes its own button.
  return (
    <form noValidate onSubmit={handleSubmit((values) => saveTournament(values, false))}>
      <PageHeader
        title={tournament ? 'Edit tournament' : 'New tournament'}
        badge={tournament && <TournamentStateBadge state={tournament.state} />}
        backPath={backPath}
      />
      <Grid gap="sm">
        <Grid.Col span={{ base: 12, lg: 7 }}>
          <Stack gap="sm">
            <ScheduleFields control={control} leagues={leagues} />
            <PlayFields control={control} />
          </Stack>
        </Grid.Col>
        <Grid.Col span={{ base: 12, lg: 5 }}>
          <Panel title="Blinds" h="100%">
            <StructureField control={control} structures={structures} tournament={tournament} />
          </Panel>
        </Grid.Col>
      </Grid>
      <FormActions error={saveRequest.error}>
        <Button variant="default" visibleFrom="xs" component={Link} to={backPath}>
          Cancel
        </Button>
        <Button
          type="submit"
          variant={isPublished ? 'filled' : 'default'}
          loading={saveRequest.isPending && !isPublishing}
          disabled={saveRequest.isPending && isPublishing}
        >
          {isPublished ? 'Save changes' : 'Save draft'}
        </Button>
        {!isPublished && (
          <Button
            leftSection={<Icon path={mdiSend} />}
            loading={saveRequest.isPending && isPublishing}
            disabled={saveRequest.isPending && !isPublishing}
            onClick={handleSubmit((values) => saveTournament(values, true))}
          >
            Publish
          </Button>
        )}
      </FormActions>
    </form>
  );
}
