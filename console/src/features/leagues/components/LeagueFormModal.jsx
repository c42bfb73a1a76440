import { SAVE_LEAGUE } from '@feltnight/api/operations';
import { convertLeagueToForm, leagueSchema } from '@feltnight/domain/planning';
import { describePointsSystem, pointsSystemSchema } from '@feltnight/domain/points';
import { yupResolver } from '@hookform/resolvers/yup';
import { Button, Checkbox, Modal, NativeSelect, SimpleGrid, Stack } from '@mantine/core';
import { useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import {
  Banner,
  DialogActions,
  ErrorBanner,
  FormField,
  NumberField,
  showSuccess,
  useUnsavedChangesGuard,
} from '../../../components/index.js';
import { useDocumentId } from '../../../hooks/useDocumentId.js';
import { useFormRequest } from '../../../hooks/useFormRequest.jsx';
import { useClub, useClubOperation } from '../../../navigation/clubContext.js';
import { Disclosure } from '../../points/Disclosure.jsx';
import { PointsFields } from '../../points/PointsFields.jsx';

const RANKING_OPTIONS = [
  { value: 'sum', label: 'Total points' },
  { value: 'average', label: 'Average points' },
];

function SeasonRuleFields({ control }) {
  return (
    <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="sm">
      <NumberField
        control={control}
        name="minTournamentCount"
        label="Minimum nights"
        placeholder="None"
        description="With fewer, a player can't qualify or be champion."
      />
      <NumberField
        control={control}
        name="qualifierCount"
        label="Places in the final"
        placeholder="No final"
        description="The table draws a line under those who qualify."
      />
      <FormField
        control={control}
        component={NativeSelect}
        name="rankingMethod"
        label="Rank by"
        data={RANKING_OPTIONS}
      />
    </SimpleGrid>
  );
}

function OwnPointsFields({ form }) {
  const club = useClub();
  const hasOwnSystem = Boolean(useWatch({ control: form.control, name: 'pointsSystem' }));
  const draftRef = useRef(null);

  function toggleOwnSystem({ target: { checked } }) {
    if (!checked) draftRef.current = form.getValues('pointsSystem');
    const ownSystem = draftRef.current ?? pointsSystemSchema.cast(club.pointsSystem);
    form.setValue('pointsSystem', checked ? ownSystem : null, { shouldDirty: true });
  }

  return (
    <>
      <Checkbox
        label="This league has its own points system"
        description={
          hasOwnSystem
            ? 'It applies to tournaments started afterwards, until you recalculate the league.'
            : `Otherwise the club's applies: ${describePointsSystem(club.pointsSystem).name}.`
        }
        checked={hasOwnSystem}
        onChange={toggleOwnSystem}
      />
      {hasOwnSystem && <PointsFields form={form} />}
    </>
  );
}

/**
 * Edits the league `storedId`, or creates one when that is null. `initialValues` fill the form, and
 * `leagues` are the club's live ones. Open while mounted.
 */
export function LeagueFormModal({ storedId, initialValues, leagues, onClose }) {
  const leagueId = useDocumentId(storedId);
  const storedLeague = leagues.find(({ id }) => id === leagueId);
  const [isDiscardRequested, setIsDiscardRequested] = useState(false);
  const form = useForm({ defaultValues: initialValues, resolver: yupResolver(leagueSchema) });
  const saveRequest = useFormRequest(useClubOperation(SAVE_LEAGUE), {
    form,
    schema: leagueSchema,
    storedValues: storedLeague ? convertLeagueToForm(storedLeague) : null,
  });
  const { control, formState, handleSubmit } = form;
  const { isDirty, errors } = formState;
  useUnsavedChangesGuard(isDirty);
  const { minTournamentCount, qualifierCount, rankingMethod, pointsSystem } = initialValues;
  const collapsedFieldNames = [
    'minTournamentCount',
    'qualifierCount',
    'rankingMethod',
    'pointsSystem',
  ];

  async function saveLeague(values) {
    const { isSuccess } = await saveRequest.execute(values, { leagueId });
    if (!isSuccess) return;
    showSuccess(`${values.name} saved.`);
    onClose();
  }

  return (
    <Modal
      opened
      size="lg"
      title={storedId ? 'Edit league' : 'New league'}
      onClose={isDirty ? () => setIsDiscardRequested(true) : onClose}
    >
      <Stack component="form" noValidate onSubmit={handleSubmit(saveLeague)} gap="sm">
        <FormField
          control={control}
          name="name"
          label="Name"
          placeholder="e.g. Spring League"
          data-autofocus
        />
        <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="sm">
          <FormField control={control} name="startDate" label="Start date" type="date" />
          <FormField control={control} name="endDate" label="End date" type="date" />
        </SimpleGrid>
        <NumberField
          control={control}
          name="countedResultCount"
          label="Results counted"
          placeholder="All"
          description="Enter 8 to count only each player's best 8 results, so that a missed night costs less. Leave it empty to count them all."
        />
        <Disclosure
          label="More season rules and points"
          isInitiallyOpen={Boolean(
            minTournamentCount || qualifierCount || pointsSystem || rankingMethod !== 'sum',
          )}
          isForcedOpen={collapsedFieldNames.some((name) => errors[name])}
        >
          <SeasonRuleFields control={control} />
          <OwnPointsFields form={form} />
        </Disclosure>
        <ErrorBanner error={saveRequest.error} action={saveRequest.errorAction} />
        {isDiscardRequested && <Banner tone="warning">Save or discard your changes.</Banner>}
        <DialogActions cancelLabel={isDirty ? 'Discard' : 'Cancel'} onCancel={onClose}>
          <Button type="submit" loading={saveRequest.isPending}>
            Save league
          </Button>
        </DialogActions>
      </Stack>
    </Modal>
  );
}
