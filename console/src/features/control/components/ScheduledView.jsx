import { formatDate, LIMITS } from '@feltnight/domain/common';
import { filterByStatus } from '@feltnight/domain/tournament';
import { useServerTime } from '@feltnight/state';
import { Button, Modal, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiPlay } from '@mdi/js';
import { Icon } from '../../../components/index.js';
import { RegistrationsPanel } from '../../registration/components/RegistrationsPanel.jsx';
import { ClockPanel } from '../clock/ClockPanel.jsx';
import { useControl } from '../hooks/controlContext.js';
import { CheckInForm } from '../players/CheckInForm.jsx';
import { SeatingPanel } from '../seating/SeatingPanel.jsx';
import { ControlHeader } from './ControlHeader.jsx';
import classes from './ControlLayout.module.css';

export function ScheduledView() {
  const nowMs = useServerTime();
  const { tournament, registrations, isConnected } = useControl();
  const [isCheckInOpen, checkInDialog] = useDisclosure();
  const players = filterByStatus(registrations, 'registered');
  const hasEnoughPlayers = players.length >= LIMITS.minPlayerCount;
  const startControls = (
    <Stack gap="xs">
      <Button
        h={58}
        fz={20}
        leftSection={<Icon path={mdiPlay} size={24} />}
        disabled={!isConnected || !hasEnoughPlayers}
        onClick={checkInDialog.open}
      >
        Start
      </Button>
      <Text size="sm" c="dimmed" ta="center">
        {hasEnoughPlayers
          ? 'Next, you tick who is here.'
          : 'It takes two players to start. Add them below.'}
      </Text>
    </Stack>
  );
  return (
    <>
      <ControlHeader description={formatDate(tournament.startsAt, 'dateTime', nowMs)} />
      <ClockPanel controls={startControls} />
      <div className={classes.columns}>
        <div className={classes.side}>
          <RegistrationsPanel tournament={tournament} />
        </div>
        <div className={classes.main}>
          <SeatingPanel />
        </div>
      </div>
      <Modal opened={isCheckInOpen} onClose={checkInDialog.close} title="Who's here?">
        <CheckInForm players={players} onCancel={checkInDialog.close} />
      </Modal>
    </>
  );
}
