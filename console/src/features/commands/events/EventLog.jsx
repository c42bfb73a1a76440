import { TOURNAMENT_EVENTS_QUERY } from '@feltnight/api/queries';
import { usePagedQuery } from '@feltnight/state';
import { LoadMoreButton, QueryState } from '../../../components/index.js';
import { EVENT_PAGE_SIZE } from './useLatestEvents.js';
import { EventList } from './EventList.jsx';

/**
 * The tournament's events, newest first, a page at a time. It has no heading or frame.
 * `latestEvents` replace the newest stored ones, so that waiting actions are listed too.
 */
export function EventLog({ tournament, registrations, latestEvents = [], renderAction }) {
  const events = usePagedQuery(
    TOURNAMENT_EVENTS_QUERY,
    { clubId: tournament.clubId, tournamentId: tournament.id },
    { orderField: 'createdAt', pageSize: EVENT_PAGE_SIZE },
  );
  const latestIds = latestEvents.map(({ id }) => id);
  // Offline, the stored pages may be missing while the latest events are not.
  const query = !events.data && latestEvents.length > 0 ? { data: [] } : events;
  return (
    <QueryState query={query} skeletonHeights={[36, 36, 36]}>
      {(data) => (
        <>
          <EventList
            tournament={tournament}
            registrations={registrations}
            events={[...latestEvents, ...data.filter(({ id }) => !latestIds.includes(id))]}
            renderAction={renderAction}
          />
          <LoadMoreButton query={events} mt="xs">
            Show earlier
          </LoadMoreButton>
        </>
      )}
    </QueryState>
  );
}
