import { SAVE_BLIND_STRUCTURE } from '@feltnight/api/operations';
import { formatCount, formatDuration } from '@feltnight/domain/common';
import { blindStructureSchema } from '@feltnight/domain/structures';
import { yupResolver } from '@hookform/resolvers/yup';
import { Button, Grid, Stack } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiAutoFix } from '@mdi/js';
import { memo, useDeferredValue } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Link, useNavigate } from 'react-router';
import {
  FormActions,
  FormField,
  Icon,
  PageHeader,
  Panel,
  showSuccess,
  useUnsavedChangesGuard,
} from '../../../components/index.js';
import { useDocumentId } from '../../../hooks/useDocumentId.js';
import { useFormRequest } from '../../../hooks/useFormRequest.jsx';
import { buildClubPath, useClub, useClubOperation } from '../../../navigation/clubContext.js';
import { BlindsChart } from './BlindsChart.jsx';
import { GeneratorModal } from './GeneratorModal.jsx';
import { LevelsEditor } from './LevelsEditor.jsx';
import { readDraftLevels } from './readDraftLevels.js';

const DraftChart = memo(function DraftChart({ levels }) {
  return <BlindsChart levels={readDraftLevels(levels)} />;
});

function ChartPanel({ control }) {
  // Deferred, so that redrawing the chart does not delay typing.
  const levels = useDeferredValue(useWatch({ control, name: 'levels' }));
  return (
    <Panel
      title="How the blinds rise"
      description="The big blind over the running time. Breaks are shaded."
      pos="sticky"
      top={24}
    >
      <DraftChart levels={levels} />
    </Panel>
  );
}

/** Edits the structure `existingId`, whose live `values` are given, or creates one when that is undefined. */
export function StructureForm({ existingId, values, isGeneratorInitiallyOpen }) {
  const listPath = buildClubPath(useClub().id, 'structures');
  const navigate = useNavigate();
  const structureId = useDocumentId(existingId);
  const [isGeneratorOpen, generator] = useDisclosure(isGeneratorInitiallyOpen);
  const form = useForm({
    defaultValues: values,
    resolver: yupResolver(blindStructureSchema),
    mode: 'onTouched',
  });
  const { control, formState, getValues, handleSubmit, reset } = form;
  const saveRequest = useFormRequest(useClubOperation(SAVE_BLIND_STRUCTURE), {
    form,
    schema: blindStructureSchema,
    storedValues: existingId ? values : null,
  });
  const allowNavigation = useUnsavedChangesGuard(formState.isDirty);

  async function saveStructure(formValues) {
    const { isSuccess } = await saveRequest.execute(formValues, { structureId });
    if (!isSuccess) return;
    showSuccess(`${formValues.name} saved.`);
    allowNavigation();
    navigate(listPath);
  }

  function acceptGeneratedLevels(levels, { playerCount, targetDurationMin }) {
    const name =
      getValues('name') ||
      `${formatCount(playerCount, 'player')}, ${formatDuration(targetDurationMin)}`;
    reset({ name, levels }, { keepDefaultValues: true });
    generator.close();
  }

  return (
    <>
      <PageHeader
        title={existingId ? 'Edit blind structure' : 'New blind structure'}
        description={existingId && 'Published tournaments keep the levels they were saved with.'}
        backPath={listPath}
      >
        <Button variant="default" leftSection={<Icon path={mdiAutoFix} />} onClick={generator.open}>
          Generate levels
        </Button>
      </PageHeader>
      <form noValidate onSubmit={handleSubmit(saveStructure)}>
        <Grid gap="sm">
          <Grid.Col span={{ base: 12, lg: 8 }}>
            <Stack gap="sm">
              <Panel>
                <FormField
                  control={control}
                  name="name"
                  label="Name"
                  placeholder="e.g. Friday regular"
                />
              </Panel>
              <Panel title="Levels" description="Drag a row by its handle, or press Space on it.">
                <LevelsEditor control={control} name="levels" />
              </Panel>
            </Stack>
          </Grid.Col>
          <Grid.Col span={{ base: 12, lg: 4 }}>
            <ChartPanel control={control} />
          </Grid.Col>
        </Grid>
        <FormActions error={saveRequest.error} errorAction={saveRequest.errorAction}>
          <Button variant="default" component={Link} to={listPath}>
            Cancel
          </Button>
          <Button type="submit" loading={saveRequest.isPending}>
            Save structure
          </Button>
        </FormActions>
      </form>
      <GeneratorModal
        isOpen={isGeneratorOpen}
        onClose={generator.close}
        onAccept={acceptGeneratedLevels}
      />
    </>
  );
}
