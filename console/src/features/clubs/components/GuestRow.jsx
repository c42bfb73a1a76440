import { DELETE_GUEST } from '@feltnight/api/operations';
import { formatDate } from '@feltnight/domain/common';
import { Button } from '@mantine/core';
import { mdiCallMerge, mdiDelete, mdiLinkVariant, mdiPencil } from '@mdi/js';
import { useState } from 'react';
import {
  ActionMenu,
  ActionMenuItem,
  Icon,
  requestConfirmation,
  showOutcome,
} from '../../../components/index.js';
import { useClubOperation } from '../../../navigation/clubContext.js';
import { LinkGuestDialog, MergeGuestDialog, RenameGuestDialog } from './GuestDialogs.jsx';
import { PersonRow } from './PersonList.jsx';

export function GuestRow({ person: guest }) {
  const { id: guestId, displayName, createdAt } = guest;
  const deletion = useClubOperation(DELETE_GUEST);
  const [dialogName, setDialogName] = useState(null);
  const closeDialog = () => setDialogName(null);

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${displayName}?`,
      message: 'Only a guest who has no results and is not registered can be deleted.',
      confirmLabel: 'Delete guest',
      isDestructive: true,
    });
    if (isConfirmed)
      showOutcome(await deletion.execute({ guestId }), `${displayName} was deleted.`);
  }

  return (
    <PersonRow displayName={displayName} detail={`Added ${formatDate(createdAt)}`}>
      <Button
        variant="default"
        aria-label={`Link to member: ${displayName}`}
        leftSection={<Icon path={mdiLinkVariant} />}
        onClick={() => setDialogName('link')}
      >
        Link to member
      </Button>
      <ActionMenu label={`More for ${displayName}`} isLoading={deletion.isPending}>
        <ActionMenuItem icon={mdiPencil} onClick={() => setDialogName('rename')}>
          Rename
        </ActionMenuItem>
        <ActionMenuItem icon={mdiCallMerge} onClick={() => setDialogName('merge')}>
          Merge into another guest
        </ActionMenuItem>
        <ActionMenuItem icon={mdiDelete} isDestructive onClick={confirmDeletion}>
          Delete
        </ActionMenuItem>
      </ActionMenu>
      {dialogName === 'link' && <LinkGuestDialog guest={guest} onClose={closeDialog} />}
      {dialogName === 'rename' && <RenameGuestDialog guest={guest} onClose={closeDialog} />}
      {dialogName === 'merge' && <MergeGuestDialog guest={guest} onClose={closeDialog} />}
    </PersonRow>
  );
}
