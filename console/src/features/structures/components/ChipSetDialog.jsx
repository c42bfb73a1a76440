import { SAVE_CHIP_SET } from '@feltnight/api/operations';
import {
  CHIP_COLOR_LABELS,
  CHIP_SET_PRESETS,
  CHIP_VALUES,
  chipSetSchema,
  suggestNextChip,
} from '@feltnight/domain/chips';
import { formatNumber } from '@feltnight/domain/common';
import { yupResolver } from '@hookform/resolvers/yup';
import { ActionIcon, Button, Group, Modal, NativeSelect, Stack, Text } from '@mantine/core';
import { mdiDelete, mdiPlus } from '@mdi/js';
import { useState } from 'react';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';
import { object } from 'yup';
import {
  Banner,
  DialogActions,
  ErrorBanner,
  Icon,
  PokerChip,
  showSuccess,
} from '../../../components/index.js';
import { useClub, useClubOperation } from '../../../navigation/clubContext.js';

const formSchema = object({ chipSet: chipSetSchema });

const VALUE_OPTIONS = CHIP_VALUES.map((value) => ({
  value: String(value),
  label: formatNumber(value),
}));
const COLOR_OPTIONS = Object.entries(CHIP_COLOR_LABELS).map(([value, label]) => ({ value, label }));

function ChipRow({ control, register, index, onRemove }) {
  const chip = useWatch({ control, name: `chipSet.${index}` });
  return (
    <Group gap="xs" wrap="nowrap">
      {chip && <PokerChip chip={chip} />}
      <NativeSelect
        {...register(`chipSet.${index}.value`, { valueAsNumber: true })}
        aria-label={`Value of chip ${index + 1}`}
        data={VALUE_OPTIONS}
        flex={1}
      />
      <NativeSelect
        {...register(`chipSet.${index}.color`)}
        aria-label={`Colour of chip ${index + 1}`}
        data={COLOR_OPTIONS}
        flex={1}
      />
      <ActionIcon aria-label={`Remove chip ${index + 1}`} onClick={onRemove}>
        <Icon path={mdiDelete} />
      </ActionIcon>
    </Group>
  );
}

function PresetButtons({ onSelect }) {
  return (
    <Group role="group" aria-label="Presets" gap="xs">
      {CHIP_SET_PRESETS.map(({ name, chipSet }) => (
        <Button key={name} variant="default" px="sm" onClick={() => onSelect(chipSet)}>
          {name}
        </Button>
      ))}
    </Group>
  );
}

export function ChipSetDialog({ onClose }) {
  const club = useClub();
  const [expectedChipSet] = useState(club.chipSet ?? []);
  const request = useClubOperation(SAVE_CHIP_SET);
  const { control, formState, handleSubmit, register } = useForm({
    defaultValues: {
      chipSet: expectedChipSet.length > 0 ? expectedChipSet : CHIP_SET_PRESETS[0].chipSet,
    },
    resolver: yupResolver(formSchema),
  });
  const { fields, append, remove, replace } = useFieldArray({ control, name: 'chipSet' });
  const nextChip = suggestNextChip(useWatch({ control, name: 'chipSet' }));
  const validationError = formState.errors.chipSet?.root;

  async function saveChipSet({ chipSet }) {
    const { isSuccess } = await request.execute({ chipSet, expectedChipSet });
    if (!isSuccess) return;
    showSuccess('Chips saved.');
    onClose();
  }

  return (
    <Modal
      opened
      onClose={onClose}
      closeOnClickOutside={!formState.isDirty}
      closeOnEscape={!formState.isDirty}
      title="Your chips"
      size={560}
    >
      <form noValidate onSubmit={handleSubmit(saveChipSet)}>
        <Stack gap="sm">
          <Text size="sm" c="dimmed">
            Generated blinds use only these chips. The TV and players’ phones show which are in
            play, and which to colour up at each break. Start from a preset:
          </Text>
          <PresetButtons onSelect={replace} />
          {fields.map(({ id }, index) => (
            <ChipRow
              key={id}
              control={control}
              register={register}
              index={index}
              onRemove={() => remove(index)}
            />
          ))}
          {fields.length === 0 && <Banner>Without chips, the TV and the phones show none.</Banner>}
          {nextChip && (
            <Button
              variant="light"
              leftSection={<Icon path={mdiPlus} />}
              onClick={() => append(nextChip)}
            >
              Add a chip
            </Button>
          )}
          {validationError && <Banner tone="danger">{validationError.message}</Banner>}
          <ErrorBanner error={request.error} />
        </Stack>
        <DialogActions onCancel={onClose}>
          <Button type="submit" loading={request.isPending}>
            Save chips
          </Button>
        </DialogActions>
      </form>
    </Modal>
  );
}
