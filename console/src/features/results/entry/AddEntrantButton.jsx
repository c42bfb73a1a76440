import { Button, Modal } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiAccountPlus } from '@mdi/js';
import { Icon } from '../../../components/index.js';
import { EntrantSearch } from './EntrantSearch.jsx';

/** Opens an EntrantSearch, and passes the pick to `onAdd`. */
export function AddEntrantButton({ entrants, onAdd, children }) {
  const [isOpen, dialog] = useDisclosure();

  function handlePick(player) {
    dialog.close();
    onAdd(player);
  }

  return (
    <>
      <Button variant="default" leftSection={<Icon path={mdiAccountPlus} />} onClick={dialog.open}>
        {children}
      </Button>
      <Modal opened={isOpen} onClose={dialog.close} title="Add an entrant" centered={false}>
        <EntrantSearch entrants={entrants} onPick={handlePick} />
      </Modal>
    </>
  );
}
