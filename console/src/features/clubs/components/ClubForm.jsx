import { clubSchema, NEARBY_RADIUS_KM } from '@feltnight/domain/clubs';
import { yupResolver } from '@hookform/resolvers/yup';
import { Button, Select, SimpleGrid, Stack } from '@mantine/core';
import { mdiEarth, mdiLock } from '@mdi/js';
import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import {
  Banner,
  ChoiceCards,
  CURRENCY_OPTIONS,
  FormActions,
  FormField,
  Panel,
  useUnsavedChangesGuard,
} from '../../../components/index.js';
import { useFormRequest } from '../../../hooks/useFormRequest.jsx';
import { PointsFields } from '../../points/PointsFields.jsx';
import { LocationFields } from './LocationFields.jsx';

const VISIBILITY_OPTIONS = [
  {
    value: 'private',
    icon: mdiLock,
    label: 'Private',
    description: 'Players need your code, and you approve each one.',
  },
  {
    value: 'public',
    icon: mdiEarth,
    label: 'Public',
    description: `Listed for players within ${NEARBY_RADIUS_KM} km.`,
  },
];

const SELECT_PROPS = {
  component: Select,
  searchable: true,
  allowDeselect: false,
  nothingFoundMessage: 'No match',
};

// The browser's list omits aliases, and another browser may have stored one.
function listTimeZoneOptions(storedTimeZone) {
  return [...new Set([storedTimeZone, ...Intl.supportedValuesOf('timeZone')])]
    .sort()
    .map((value) => ({ value, label: value.replaceAll('_', ' ') }));
}

function VisibilityFields({ control, storedVisibility }) {
  const visibility = useWatch({ control, name: 'visibility' });
  return (
    <>
      <ChoiceCards
        control={control}
        name="visibility"
        label="Visibility"
        options={VISIBILITY_OPTIONS}
      />
      {visibility === 'public' && (
        <Banner tone="warning">
          Anyone can join a public club without approval and read its chat and venue notes. Keep
          home addresses out of them.
        </Banner>
      )}
      {visibility === 'private' && storedVisibility === 'public' && (
        <Banner>Making the club private replaces its join code. Members stay.</Banner>
      )}
    </>
  );
}

/**
 * The form of a new or stored club. `request` is a `useRequest` of the validated values, and
 * `confirmSave(values)` can resolve with false to hold it back.
 */
export function ClubForm({
  values,
  isStored,
  request,
  submitLabel,
  pointsDescription,
  confirmSave,
  onSaved,
}) {
  const form = useForm({
    values,
    resetOptions: { keepDirtyValues: true },
    resolver: yupResolver(clubSchema),
  });
  const { control, formState } = form;
  const storedValues = isStored ? values : null;
  const save = useFormRequest(request, { form, schema: clubSchema, storedValues });
  useUnsavedChangesGuard(formState.isDirty);
  const timeZoneOptions = useMemo(() => listTimeZoneOptions(values.timeZone), [values.timeZone]);

  async function saveClub(settings) {
    if (confirmSave && !(await confirmSave(settings))) return;
    const { isSuccess } = await save.execute(settings);
    if (!isSuccess) return;
    form.reset(
      { ...form.getValues(), name: settings.name, town: settings.town },
      { keepDirtyValues: false },
    );
    onSaved();
  }

  return (
    <form noValidate onSubmit={form.handleSubmit(saveClub)}>
      <SimpleGrid cols={{ base: 1, lg: 2 }} style={{ alignItems: 'start' }}>
        <Stack>
          <Panel title="Club">
            <Stack gap="sm">
              <FormField control={control} name="name" label="Club name" autoComplete="off" />
              <LocationFields form={form} />
              <VisibilityFields control={control} storedVisibility={values.visibility} />
            </Stack>
          </Panel>
          <Panel
            title="Region"
            description="For the buy-in labels and start times of new tournaments."
          >
            <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="xs">
              <FormField
                control={control}
                name="currency"
                label="Currency"
                data={CURRENCY_OPTIONS}
                {...SELECT_PROPS}
              />
              <FormField
                control={control}
                name="timeZone"
                label="Time zone"
                data={timeZoneOptions}
                {...SELECT_PROPS}
              />
            </SimpleGrid>
          </Panel>
        </Stack>
        <Panel title="Points system" description={pointsDescription}>
          <Stack gap="sm">
            <PointsFields form={form} />
          </Stack>
        </Panel>
      </SimpleGrid>
      <FormActions error={save.error} errorAction={save.errorAction} isDirty={formState.isDirty}>
        <Button type="submit" loading={request.isPending}>
          {submitLabel}
        </Button>
      </FormActions>
    </form>
  );
}
