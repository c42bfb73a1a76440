import { LINK_GUEST, MERGE_GUESTS, RENAME_GUEST } from '@feltnight/api/operations';
import { ACTIVE_MEMBERSHIPS_QUERY, GUESTS_QUERY } from '@feltnight/api/queries';
import { guestFormSchema } from '@feltnight/domain/accounts';
import { guestLinkFormSchema } from '@feltnight/domain/clubs';
import { formatDate, sortByDisplayName } from '@feltnight/domain/common';
import { guestMergeFormSchema } from '@feltnight/domain/imports';
import { useQuery } from '@feltnight/state';
import { yupResolver } from '@hookform/resolvers/yup';
import { Button, Modal, Select, Stack, Text } from '@mantine/core';
import { useForm, useWatch } from 'react-hook-form';
import {
  Banner,
  DialogActions,
  ErrorBanner,
  FormField,
  showSuccess,
} from '../../../components/index.js';
import { useNamesakeWarning } from '../../../hooks/useNamesakeWarning.js';
import { useClub, useClubOperation } from '../../../navigation/clubContext.js';

/** A form whose values, with the guest's id, are the input of `operation`. */
function GuestDialog({
  operation,
  guest,
  form,
  title,
  submitLabel,
  successMessage,
  onClose,
  children,
}) {
  const request = useClubOperation(operation);

  async function submitValues(values) {
    const { isSuccess } = await request.execute({ guestId: guest.id, ...values });
    if (!isSuccess) return;
    showSuccess(successMessage);
    onClose();
  }

  return (
    <Modal opened title={title} onClose={onClose}>
      <Stack component="form" noValidate onSubmit={form.handleSubmit(submitValues)}>
        {children}
        <ErrorBanner error={request.error} />
        <DialogActions onCancel={onClose}>
          <Button type="submit" loading={request.isPending}>
            {submitLabel}
          </Button>
        </DialogActions>
      </Stack>
    </Modal>
  );
}

function PersonField(props) {
  return (
    <FormField
      searchable
      component={Select}
      nothingFoundMessage="Nobody by that name"
      limit={50}
      {...props}
    />
  );
}

export function RenameGuestDialog({ guest, onClose }) {
  const form = useForm({
    defaultValues: { displayName: guest.displayName },
    resolver: yupResolver(guestFormSchema),
  });
  const displayName = useWatch({ control: form.control, name: 'displayName' });
  const warning = useNamesakeWarning({ clubId: guest.clubId, playerId: guest.id, displayName });
  return (
    <GuestDialog
      operation={RENAME_GUEST}
      guest={guest}
      form={form}
      title={`Rename ${guest.displayName}`}
      submitLabel="Save name"
      successMessage="Guest renamed."
      onClose={onClose}
    >
      <FormField
        data-autofocus
        control={form.control}
        name="displayName"
        label="Name"
        description="Past results and standings show the new name too."
      />
      {warning && <Banner tone="warning">{warning}</Banner>}
    </GuestDialog>
  );
}

export function LinkGuestDialog({ guest, onClose }) {
  const form = useForm({
    defaultValues: { memberId: '' },
    resolver: yupResolver(guestLinkFormSchema),
  });
  const memberships = useQuery(ACTIVE_MEMBERSHIPS_QUERY, { clubId: useClub().id }).data ?? [];
  const options = sortByDisplayName(memberships).map(({ userId, displayName, joinedAt }) => ({
    value: userId,
    label: `${displayName} (joined ${formatDate(joinedAt)})`,
  }));
  return (
    <GuestDialog
      operation={LINK_GUEST}
      guest={guest}
      form={form}
      title={`Link ${guest.displayName} to a member`}
      submitLabel="Move results"
      successMessage={`${guest.displayName}'s results now belong to the member.`}
      onClose={onClose}
    >
      <Text c="dimmed">
        {guest.displayName}&apos;s results and points move to the member, and the guest is deleted.
        This can&apos;t be undone.
      </Text>
      <PersonField
        control={form.control}
        name="memberId"
        label="Member"
        placeholder="Find a member"
        data={options}
      />
    </GuestDialog>
  );
}

export function MergeGuestDialog({ guest, onClose }) {
  const form = useForm({
    defaultValues: { targetGuestId: '' },
    resolver: yupResolver(guestMergeFormSchema),
  });
  const guests = useQuery(GUESTS_QUERY, { clubId: useClub().id }).data ?? [];
  const options = sortByDisplayName(guests)
    .filter(({ id }) => id !== guest.id)
    .map(({ id, displayName, createdAt }) => ({
      value: id,
      label: `${displayName} (added ${formatDate(createdAt)})`,
    }));
  return (
    <GuestDialog
      operation={MERGE_GUESTS}
      guest={guest}
      form={form}
      title={`Merge ${guest.displayName} into another guest`}
      submitLabel="Merge guests"
      successMessage="Guests merged."
      onClose={onClose}
    >
      <Text c="dimmed">
        {guest.displayName}&apos;s results and points move to the other guest, whose name is kept.
        This can&apos;t be undone.
      </Text>
      <PersonField
        control={form.control}
        name="targetGuestId"
        label="Guest to keep"
        placeholder="Find a guest"
        data={options}
      />
    </GuestDialog>
  );
}
