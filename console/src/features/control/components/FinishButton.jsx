import { Button } from '@mantine/core';
import { mdiFlagCheckered } from '@mdi/js';
import { Icon } from '../../../components/index.js';
import { useControl } from '../hooks/controlContext.js';
import { useOpenDialog } from '../hooks/dialogContext.js';

export function FinishButton() {
  const { isConnected } = useControl();
  const openDialog = useOpenDialog();
  return (
    <Button
      variant="default"
      leftSection={<Icon path={mdiFlagCheckered} />}
      disabled={!isConnected}
      onClick={() => openDialog('finish')}
    >
      Finish
    </Button>
  );
}
