import { formatDate } from '@feltnight/domain/common';
import { describeEvent } from '@feltnight/domain/tournament';
import { Text } from '@mantine/core';
import { Badge } from '../../../components/index.js';
import classes from '../../../components/Rows.module.css';

function formatEventTime(timeMs, tournament) {
  const time = formatDate(timeMs, 'time');
  const isOnStartDate = formatDate(timeMs) === formatDate(tournament.startsAt);
  return isOnStartDate ? time : `${formatDate(timeMs)}, ${time}`;
}

/** Lists `events`. `renderAction(event)` may return a control for the end of a row. */
export function EventList({ tournament, registrations, events, renderAction }) {
  if (events.length === 0) {
    return (
      <Text size="sm" c="dimmed" py="xs">
        Nothing yet. Knockouts, rebuys and seat moves are listed here.
      </Text>
    );
  }
  return (
    <ol className="plain-list" aria-label="Event log">
      {events.map((event) => (
        <li key={event.id} className={classes.row}>
          <Text size="sm" c="dimmed" flex="none" className="tabular">
            {formatEventTime(event.occurredAt ?? event.createdAt, tournament)}
          </Text>
          <Text size="sm" flex={1} miw={0} py={4} style={{ overflowWrap: 'anywhere' }}>
            <Text span inherit fw={500} mr={6} td={event.isUndone ? 'line-through' : undefined}>
              {describeEvent(event, registrations)}
            </Text>{' '}
            {event.actorName && (
              <Text span inherit c="dimmed" display="inline-block">
                recorded by {event.actorName}
              </Text>
            )}
            {event.warning && (
              <Text span inherit c="dimmed" display="block">
                {event.warning}
              </Text>
            )}
          </Text>
          {event.isPending && <Badge tone="warning">Waiting</Badge>}
          {event.isUndone && <Badge tone="neutral">Undone</Badge>}
          {renderAction?.(event)}
        </li>
      ))}
    </ol>
  );
}
