import { describeEvent } from '@feltnight/domain/tournament';
import { Button, Modal } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Panel, QueryState } from '../../../components/index.js';
import { buildUndoCommand } from '../../commands/events/listUndoableEvents.js';
import { useControl } from '../hooks/controlContext.js';
import { useLatestEvents } from '../../commands/events/useLatestEvents.js';
import { EventList } from '../../commands/events/EventList.jsx';
import { EventLog } from '../../commands/events/EventLog.jsx';
import { SingleClickButton } from './SingleClickButton.jsx';

const LATEST_EVENT_COUNT = 3;

function EventAction({ event }) {
  const { registrations, undoableEvents, sendCommand } = useControl();
  if (!undoableEvents.some(({ id }) => id === event.id)) return null;
  return (
    <SingleClickButton
      variant="subtle"
      px="sm"
      mr={-8}
      flex="none"
      aria-label={`Undo “${describeEvent(event, registrations)}”`}
      onClick={() => sendCommand(buildUndoCommand(event))}
    >
      Undo
    </SingleClickButton>
  );
}

function renderAction(event) {
  return <EventAction event={event} />;
}

export function FullLog() {
  const { tournament, registrations, events } = useControl();
  return (
    <EventLog
      tournament={tournament}
      registrations={registrations}
      latestEvents={events}
      renderAction={renderAction}
    />
  );
}

export function LatestEventsPanel(props) {
  const { tournament, registrations, events } = useControl();
  const eventsQuery = useLatestEvents(tournament.clubId, tournament.id);
  const [isLogOpen, logDialog] = useDisclosure();
  return (
    <Panel
      title="Latest"
      actions={
        events.length > LATEST_EVENT_COUNT && (
          <Button variant="subtle" px="sm" my={-10} mr={-8} onClick={logDialog.open}>
            Full log
          </Button>
        )
      }
      pb="xs"
      {...props}
    >
      <QueryState
        query={events.length > 0 ? { data: events } : eventsQuery}
        skeletonHeights={[36, 36]}
      >
        {() => (
          <EventList
            tournament={tournament}
            registrations={registrations}
            renderAction={renderAction}
            events={events.slice(0, LATEST_EVENT_COUNT)}
          />
        )}
      </QueryState>
      <Modal opened={isLogOpen} onClose={logDialog.close} title="Full log" size="lg">
        <FullLog />
      </Modal>
    </Panel>
  );
}
