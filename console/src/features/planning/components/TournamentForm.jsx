import { SAVE_TOURNAMENT } from '@feltnight/api/operations';
import { describeError, formatCount } from '@feltnight/domain/common';
import {
  DEFAULT_RECURRENCE,
  tournamentFormSchema,
  tournamentSchema,
} from '@feltnight/domain/planning';
import { yupResolver } from '@hookform/resolvers/yup';
import { Button, Grid, Stack } from '@mantine/core';
import { mdiSend } from '@mdi/js';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Link, useNavigate } from 'react-router';
import {
  FormActions,
  FormField,
  Icon,
  PageHeader,
  Panel,
  showSuccess,
  TournamentStateBadge,
  useUnsavedChangesGuard,
} from '../../../components/index.js';
import { useDocumentId } from '../../../hooks/useDocumentId.js';
import { useFormRequest } from '../../../hooks/useFormRequest.jsx';
import { buildClubPath, useClub, useClubOperation } from '../../../navigation/clubContext.js';
import { useLaterTournaments } from '../useLaterTournaments.js';
import { PlayFields } from './PlayFields.jsx';
import { ScheduleFields } from './ScheduleFields.jsx';
import { SeriesScopeField } from './SeriesScopeField.jsx';
import { StructureField, useSelectedLevels } from './StructureField.jsx';

function describeSave({ title, recurrence, includesLater }, { shouldPublish, isAlreadyPublished }) {
  const tournamentCount = recurrence?.tournamentCount ?? 1;
  const subject =
    tournamentCount > 1 ? `${formatCount(tournamentCount, 'night')} of ${title}` : title;
  if (isAlreadyPublished) return `${subject} had already been published. Your changes are saved.`;
  return `${subject}${includesLater ? ' and the later nights' : ''} ${shouldPublish ? 'published' : 'saved'}.`;
}

function PublishButton({ control, ...props }) {
  const { frequency, tournamentCount } = useWatch({ control, name: 'recurrence' }) ?? {};
  const isSeries = frequency !== 'none' && Number.isInteger(tournamentCount);
  return (
    <Button leftSection={<Icon path={mdiSend} />} {...props}>
      {isSeries ? `Publish ${formatCount(tournamentCount, 'night')}` : 'Publish'}
    </Button>
  );
}

function SeriesPanel({ control, tournament }) {
  const laterCount = useLaterTournaments(tournament).length;
  if (laterCount === 0) return null;
  return (
    <Panel
      title={`Night ${tournament.seriesNumber} of a series`}
      description="Later nights take only the fields that you change. A new date moves them by as many days."
    >
      <FormField
        control={control}
        name="includesLater"
        component={SeriesScopeField}
        laterCount={laterCount}
      />
    </Panel>
  );
}

/** Edits `tournament`, whose live form values are `values`, or creates one when it is null. */
export function TournamentForm({ tournament, values, leagues, structures }) {
  const navigate = useNavigate();
  const tournamentId = useDocumentId(tournament?.id);
  const listPath = buildClubPath(useClub().id, 'tournaments');
  const detailPath = `${listPath}/${tournamentId}`;
  const backPath = tournament ? detailPath : listPath;
  const isPublished = Boolean(tournament) && tournament.state !== 'draft';

  const form = useForm({
    defaultValues: {
      ...values,
      recurrence: tournament ? null : DEFAULT_RECURRENCE,
      includesLater: false,
      shouldUpdateLevels: false,
    },
    resolver: yupResolver(tournamentFormSchema),
  });
  const { control, formState, handleSubmit, setError } = form;
  const saveRequest = useFormRequest(useClubOperation(SAVE_TOURNAMENT), {
    form,
    schema: tournamentSchema,
    storedValues: tournament && values,
  });
  const [isPublishing, setIsPublishing] = useState(false);
  const levels = useSelectedLevels({ control, structures, tournament });
  const allowNavigation = useUnsavedChangesGuard(formState.isDirty);

  async function saveTournament(formValues, shouldPublish) {
    setIsPublishing(shouldPublish);
    const result = await saveRequest.execute(formValues, { tournamentId, shouldPublish });
    if (result.error?.code === 'capacity-below-registered') {
      setError('capacity', { message: describeError(result.error) }, { shouldFocus: true });
    }
    if (!result.isSuccess) return;
    const isAlreadyPublished = !shouldPublish && !isPublished && result.value.state === 'scheduled';
    showSuccess(describeSave(formValues, { shouldPublish, isAlreadyPublished }));
    allowNavigation();
    const isSeries = formValues.recurrence?.tournamentCount > 1;
    navigate(isSeries ? listPath : detailPath, { replace: true });
  }

  // Enter in a field saves. Publishing notifies the whole club, so it takes its own button.
  return (
    <form noValidate onSubmit={handleSubmit((formValues) => saveTournament(formValues, false))}>
      <PageHeader
        title={tournament ? 'Edit tournament' : 'New tournament'}
        badge={tournament && <TournamentStateBadge state={tournament.state} />}
        backPath={backPath}
      />
      <Grid gap="sm">
        <Grid.Col span={{ base: 12, lg: 7 }}>
          <Stack gap="sm">
            <SeriesPanel control={control} tournament={tournament} />
            <ScheduleFields form={form} leagues={leagues} tournament={tournament} />
            <PlayFields form={form} levels={levels} />
          </Stack>
        </Grid.Col>
        <Grid.Col span={{ base: 12, lg: 5 }}>
          <Panel title="Blinds" pos="sticky" top={24}>
            <StructureField form={form} structures={structures} tournament={tournament} />
          </Panel>
        </Grid.Col>
      </Grid>
      <FormActions error={saveRequest.error} errorAction={saveRequest.errorAction}>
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
          <PublishButton
            control={control}
            loading={saveRequest.isPending && isPublishing}
            disabled={saveRequest.isPending && !isPublishing}
            onClick={handleSubmit((formValues) => saveTournament(formValues, true))}
          />
        )}
      </FormActions>
    </form>
  );
}
