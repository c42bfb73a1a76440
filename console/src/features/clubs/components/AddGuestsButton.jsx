import { ADD_GUESTS } from '@feltnight/api/operations';
import { formatCount, joinNames } from '@feltnight/domain/common';
import { parseGuestNames } from '@feltnight/domain/imports';
import { Button, Modal, Stack, Textarea } from '@mantine/core';
import { mdiAccountPlus } from '@mdi/js';
import { useState } from 'react';
import {
  Banner,
  DialogActions,
  ErrorBanner,
  Icon,
  showSuccess,
} from '../../../components/index.js';
import { useClubPlayers } from '../../../hooks/useClubPlayers.js';
import { useDocumentIds } from '../../../hooks/useDocumentIds.js';
import { useClub, useClubOperation } from '../../../navigation/clubContext.js';

function AddGuestsDialog({ text, onTextChange, onClose }) {
  const clubId = useClub().id;
  const getNewId = useDocumentIds();
  const { data: clubPlayers } = useClubPlayers(clubId);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { newNames, knownNames, error } = parseGuestNames(text, clubPlayers ?? []);
  const request = useClubOperation(ADD_GUESTS);

  async function submitNames(event) {
    event.preventDefault();
    setHasSubmitted(true);
    if (error) return;
    const guests = newNames.map((displayName) => ({ id: getNewId(displayName), displayName }));
    if (!(await request.execute({ guests })).isSuccess) return;
    showSuccess(`Added ${formatCount(newNames.length, 'guest')}.`);
    onTextChange('');
    onClose();
  }

  return (
    <Modal opened title="Add guests" onClose={onClose}>
      <Stack component="form" noValidate onSubmit={submitNames}>
        <Textarea
          data-autofocus
          label="Names"
          description="Type or paste one name on each line."
          rows={8}
          value={text}
          error={hasSubmitted && error}
          onChange={(event) => onTextChange(event.currentTarget.value)}
        />
        {knownNames.length > 0 && !request.isPending && (
          <Banner>Already in the club, so not added again: {joinNames(knownNames)}.</Banner>
        )}
        <ErrorBanner error={request.error} />
        <DialogActions onCancel={onClose}>
          <Button
            type="submit"
            loading={request.isPending}
            disabled={!clubPlayers || newNames.length === 0}
          >
            {newNames.length > 0 ? `Add ${formatCount(newNames.length, 'guest')}` : 'Add'}
          </Button>
        </DialogActions>
      </Stack>
    </Modal>
  );
}

export function AddGuestsButton() {
  const [isOpen, setIsOpen] = useState(false);
  // Held here, so that closing the dialog loses no typed name.
  const [text, setText] = useState('');
  return (
    <>
      <Button leftSection={<Icon path={mdiAccountPlus} />} onClick={() => setIsOpen(true)}>
        Add guests
      </Button>
      {isOpen && (
        <AddGuestsDialog text={text} onTextChange={setText} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
