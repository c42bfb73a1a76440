import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiQrcode } from '@mdi/js';
import { Icon } from '../../../components/index.js';
import { PairDisplayDialog } from './PairDisplayDialog.jsx';

export function PairDisplayButton({ tournament }) {
  const [isDialogOpen, dialog] = useDisclosure();
  return (
    <>
      <Button variant="default" leftSection={<Icon path={mdiQrcode} />} onClick={dialog.open}>
        Pair a TV
      </Button>
      {isDialogOpen && <PairDisplayDialog tournament={tournament} onClose={dialog.close} />}
    </>
  );
}
