import { SAVE_BLIND_STRUCTURE } from '@feltnight/api/operations';
import {
  areLevelsEqual,
  describeStructureLength,
  STRUCTURE_PRESETS,
} from '@feltnight/domain/structures';
import { Button, NativeSelect, Stack, Text } from '@mantine/core';
import { useController } from 'react-hook-form';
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

/** Chooses and previews a structure. A club without any can add a preset here. */
export function StructureField({ control, structures, tournament }) {
  const { field, fieldState } = useController({ control, name: 'structureId' });
  const choices = listChoices(structures, tournament);
  const selected = choices.find(({ id }) => id === field.value);
  const hasChangedSincePublishing =
    tournament?.state === 'scheduled' &&
    selected?.id === tournament.structureId &&
    !areLevelsEqual(selected.levels, tournament.levels);

  return (
    <Stack gap="sm">
      <NativeSelect
        {...field}
        label="Blind structure"
        error={fieldState.error?.message}
        description={selected && describeStructureLength(selected.levels)}
        data={[
          ...(selected ? [] : [{ value: field.value, label: 'Choose a structure' }]),
          ...choices.map(({ id, name }) => ({ value: id, label: name })),
        ]}
      />
      {hasChangedSincePublishing && (
        <Banner>This structure has changed. Saving gives the tournament the levels below.</Banner>
      )}
      {selected && <LevelTable levels={selected.levels} maxHeight={520} />}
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
