import { formatDate } from '@feltnight/domain/common';
import { ActionIcon, Button } from '@mantine/core';
import { mdiLinkVariant, mdiPencil } from '@mdi/js';
import { useState } from 'react';
import { Icon } from '../../../components/index.js';
import { LinkGuestDialog, RenameGuestDialog } from './GuestDialogs.jsx';
import { PersonRow } from './PersonList.jsx';

export function GuestRow({ person: guest }) {
  const [dialogName, setDialogName] = useState(null);
  const closeDialog = () => setDialogName(null);
  return (
    <PersonRow displayName={guest.displayName} detail={`Added ${formatDate(guest.createdAt)}`}>
      <Button
        variant="default"
        aria-label={`Link to member: ${guest.displayName}`}
        leftSection={<Icon path={mdiLinkVariant} />}
        onClick={() => setDialogName('link')}
      >
        Link to member
      </Button>
      <ActionIcon
        aria-label={`Rename ${guest.displayName}`}
        onClick={() => setDialogName('rename')}
      >
        <Icon path={mdiPencil} />
      </ActionIcon>
      {dialogName === 'link' && <LinkGuestDialog guest={guest} onClose={closeDialog} />}
      {dialogName === 'rename' && <RenameGuestDialog guest={guest} onClose={closeDialog} />}
    </PersonRow>
  );
}
