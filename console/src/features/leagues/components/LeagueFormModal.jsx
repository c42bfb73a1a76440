import { SAVE_LEAGUE } from '@feltnight/api/operations';
import { addCalendarDays, leagueSchema } from '@feltnight/domain/planning';
import { yupResolver } from '@hookform/resolvers/yup';
import { Button, Modal, SimpleGrid, Stack } from '@mantine/core';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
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
import { useClubOperation } from '../../../navigation/clubContext.js';

const DEFAULT_LENGTH_DAYS = 90;

/** Edits `league`, or creates one that starts `today` when it is null. Open while mounted. */
export function LeagueFormModal({ league, today, onClose }) {
  const leagueId = useDocumentId(league?.id);
  const saveRequest = useClubOperation(SAVE_LEAGUE);
  const [isDiscardRequested, setIsDiscardRequested] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: {
      name: league?.name ?? '',
      startDate: league?.startDate ?? today,
      endDate: league?.endDate ?? addCalendarDays(today, DEFAULT_LENGTH_DAYS),
      countedResultCount: league?.countedResultCount ?? '',
    },
    resolver: yupResolver(leagueSchema),
  });
  const { isDirty } = formState;
  useUnsavedChangesGuard(isDirty);

  async function saveLeague(values) {
    const { isSuccess } = await saveRequest.execute({ leagueId, ...values });
    if (!isSuccess) return;
    showSuccess(`${values.name} saved.`);
    onClose();
  }

  return (
    <Modal
      opened
      title={league ? 'Edit league' : 'New league'}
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
        <ErrorBanner error={saveRequest.error} />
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
