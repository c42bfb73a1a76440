import { Button, Modal } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiFlagCheckered } from '@mdi/js';
import { Icon } from '../../../components/index.js';
import { ClockPanel } from '../clock/ClockPanel.jsx';
import { useControl } from '../hooks/controlContext.js';
import { FinishForm } from '../players/FinishForm.jsx';
import { PlayersPanel } from '../players/PlayersPanel.jsx';
import { SeatingPanel } from '../seating/SeatingPanel.jsx';
import { SeatSuggestion } from '../seating/SeatSuggestion.jsx';
import { ControlHeader } from './ControlHeader.jsx';
import classes from './ControlLayout.module.css';
import { EntrantStats } from './EntrantStats.jsx';
import { LatestEventsPanel } from './LatestEventsPanel.jsx';
import { ShortcutsButton } from './ShortcutsButton.jsx';

export function InProgressView() {
  const { isConnected } = useControl();
  const [isFinishOpen, finishDialog] = useDisclosure();
  return (
    <>
      <ControlHeader>
        <Button
          variant="default"
          leftSection={<Icon path={mdiFlagCheckered} />}
          disabled={!isConnected}
          onClick={finishDialog.open}
        >
          Finish
        </Button>
        <ShortcutsButton />
      </ControlHeader>
      <ClockPanel />
      <div className={classes.columns}>
        <EntrantStats />
        <SeatSuggestion className={classes.suggestion} />
        <PlayersPanel className={classes.side} />
        <div className={classes.main}>
          <SeatingPanel />
          <LatestEventsPanel flex={1} />
        </div>
      </div>
      <Modal opened={isFinishOpen} onClose={finishDialog.close} title="Finish the tournament">
        <FinishForm onCancel={finishDialog.close} />
      </Modal>
    </>
  );
}
