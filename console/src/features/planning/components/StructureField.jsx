import { SAVE_BLIND_STRUCTURE } from '@feltnight/api/operations';
import { keepsOwnLevels } from '@feltnight/domain/planning';
import {
  areLevelsEqual,
  describeStructureLength,
  STRUCTURE_PRESETS,
} from '@feltnight/domain/structures';
import { Button, Checkbox, NativeSelect, Stack, Text } from '@mantine/core';
import { useController, useWatch } from 'react-hook-form';
import { Banner, ErrorBanner } from '../../../components/index.js';
import { useDocumentId } from '../../../hooks/useDocumentId.js';
import { useClubOperation } from '../../../navigation/clubContext.js';
import { LevelTable } from '../../structures/components/LevelTable.jsx';

function PresetButton({ preset: { name, description, levels }, onAdded }) {
  const structureId = useDocumentId();
  const saveRequest = useClubOperation(SAVE_BLIND_STRUCTURE);

  async function addPreset() {
    const { isSuccess } = await saveRequest.execute({ structureId, name, levels });
    if (isSuccess) onAdded(structureId);
  }

  return (
    <div>
      <Button variant="light" fullWidth loading={saveRequest.isPending} onClick={addPreset}>
        Use {name}
      </Button>
      <Text size="xs" c="dimmed" mt={4} ta="center">
        {description}
      </Text>
      <ErrorBanner error={saveRequest.error} mt={4} />
    </div>
  );
}

/** Lists `structures`, and the copy that `tournament` holds of a deleted one. */
function listChoices(structures, tournament) {
  if (!tournament || structures.some(({ id }) => id === tournament.structureId)) return structures;
  const { structureId: id, levels } = tournament;
  return [{ id, name: "This tournament's own levels", levels }, ...structures];
}

/** Returns the levels that saving the form would store, or undefined while none are chosen. */
export function useSelectedLevels({ control, structures, tournament }) {
  const [structureId, shouldUpdateLevels] = useWatch({
    control,
    name: ['structureId', 'shouldUpdateLevels'],
  });
  if (keepsOwnLevels(tournament, { structureId, shouldUpdateLevels })) return tournament.levels;
  return listChoices(structures, tournament).find(({ id }) => id === structureId)?.levels;
}

/** Chooses and previews a structure. A club without any can add a preset here. */
export function StructureField({ form: { control, register }, structures, tournament }) {
  const { field, fieldState } = useController({ control, name: 'structureId' });
  const levels = useSelectedLevels({ control, structures, tournament });
  const choices = listChoices(structures, tournament);
  const selected = choices.find(({ id }) => id === field.value);
  const hasChangedSincePublishing =
    keepsOwnLevels(tournament, { structureId: field.value }) &&
    !areLevelsEqual(selected.levels, tournament.levels);

  return (
    <Stack gap="sm">
      <NativeSelect
        {...field}
        label="Blind structure"
        error={fieldState.error?.message}
        description={levels && describeStructureLength(levels)}
        data={[
          ...(selected ? [] : [{ value: field.value, label: 'Choose a structure' }]),
          ...choices.map(({ id, name }) => ({ value: id, label: name })),
        ]}
      />
      {hasChangedSincePublishing && (
        <Banner>
          This structure has changed since the tournament was published.
          <Checkbox {...register('shouldUpdateLevels')} label="Use its newer levels" mt="xs" />
        </Banner>
      )}
      {levels && <LevelTable levels={levels} maxHeight={520} />}
      {choices.length === 0 && (
        <>
          <Text size="sm">Your club has no blind structure yet. Add one of our presets:</Text>
          {STRUCTURE_PRESETS.map((preset) => (
            <PresetButton key={preset.name} preset={preset} onAdded={field.onChange} />
          ))}
        </>
      )}
    </Stack>
  );
}
