import { listChipValues } from '@feltnight/domain/chips';
import { createRange, formatDuration, formatNumber } from '@feltnight/domain/common';
import {
  describeStructureLength,
  generateLevels,
  SMALLEST_CHIP_VALUES,
  structureGeneratorSchema,
} from '@feltnight/domain/structures';
import { yupResolver } from '@hookform/resolvers/yup';
import { Button, Checkbox, Modal, NativeSelect, SimpleGrid, Text } from '@mantine/core';
import { useForm, useWatch } from 'react-hook-form';
import { DialogActions, FormField, NumberField } from '../../../components/index.js';
import { useClub } from '../../../navigation/clubContext.js';
import { BlindsChart } from './BlindsChart.jsx';
import { LevelTable } from './LevelTable.jsx';

const PREVIEW_HEIGHT = 300;

const DEFAULT_SETTINGS = {
  playerCount: 9,
  startingStack: 10_000,
  smallestChip: 25,
  targetDurationMin: 180,
  hasAntes: false,
};

function createOptions(values, formatValue) {
  return values.map((value) => ({ value: String(value), label: formatValue(value) }));
}

const DURATION_OPTIONS = createOptions(
  createRange(23, 2).map((halfHourCount) => halfHourCount * 30),
  formatDuration,
);

function Proposal({ control, chipSet }) {
  const settings = useWatch({ control });
  if (!structureGeneratorSchema.isValidSync(settings)) {
    return (
      <Text c="dimmed" ta="center" h={PREVIEW_HEIGHT} pt={120} mt={48}>
        Correct the marked field to see a proposal.
      </Text>
    );
  }
  const levels = generateLevels(structureGeneratorSchema.cast(settings), chipSet);
  return (
    <>
      <Text role="status" mt="md" mb="xs">
        <b>{describeStructureLength(levels)}</b>{' '}
        <Text span size="sm" c="dimmed">
          with two spare levels for a late finish
        </Text>
      </Text>
      <SimpleGrid cols={{ base: 1, sm: 2 }}>
        <BlindsChart levels={levels} height={PREVIEW_HEIGHT} />
        <LevelTable levels={levels} maxHeight={PREVIEW_HEIGHT} />
      </SimpleGrid>
    </>
  );
}

/** Proposes levels as the settings change. Calls `onAccept(levels, settings)`. */
export function GeneratorModal({ isOpen, onClose, onAccept }) {
  const { chipSet = [] } = useClub();
  const clubChipValues = listChipValues(chipSet);
  const chipValues = chipSet.length > 0 ? clubChipValues : SMALLEST_CHIP_VALUES;
  const { control, register, handleSubmit, trigger } = useForm({
    defaultValues: {
      ...DEFAULT_SETTINGS,
      smallestChip: clubChipValues[0] ?? DEFAULT_SETTINGS.smallestChip,
    },
    resolver: yupResolver(structureGeneratorSchema),
    mode: 'onChange',
  });
  const submitForm = handleSubmit((settings) =>
    onAccept(generateLevels(settings, chipSet), settings),
  );

  return (
    <Modal opened={isOpen} onClose={onClose} title="Generate levels" size={920}>
      {/* The stack's rule depends on the smallest chip, so any change validates it again. */}
      <form noValidate onSubmit={submitForm} onChange={() => trigger('startingStack')}>
        <SimpleGrid cols={{ base: 2, sm: 4 }} spacing="sm">
          <NumberField control={control} name="playerCount" label="Players" data-autofocus />
          <NumberField control={control} name="startingStack" label="Starting stack" />
          <FormField
            control={control}
            name="smallestChip"
            label="Smallest chip"
            component={NativeSelect}
            data={createOptions(chipValues, formatNumber)}
          />
          <FormField
            control={control}
            name="targetDurationMin"
            label="Target length"
            component={NativeSelect}
            data={DURATION_OPTIONS}
          />
        </SimpleGrid>
        <Checkbox {...register('hasAntes')} label="Big blind ante from level 3" mt="sm" />
        <Proposal control={control} chipSet={chipSet} />
        <DialogActions onCancel={onClose}>
          <Button type="submit">Use these levels</Button>
        </DialogActions>
      </form>
    </Modal>
  );
}
