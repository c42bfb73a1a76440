import { TOURNAMENT_EVENTS_QUERY } from '@feltnight/api/queries';
import { usePagedQuery } from '@feltnight/state';
import { LoadMoreButton, QueryState } from '../../../components/index.js';
import { EVENT_PAGE_SIZE } from './useLatestEvents.js';
import { EventList } from './EventList.jsx';

/** The tournament's stored events, newest first, a page at a time. It has no heading or frame. */
export function EventLog({ tournament, registrations, renderAction }) {
  const events = usePagedQuery(
    TOURNAMENT_EVENTS_QUERY,
    { clubId: tournament.clubId, tournamentId: tournament.id },
    { orderField: 'createdAt', pageSize: EVENT_PAGE_SIZE },
  );
  return (
    <QueryState query={events} skeletonHeights={[36, 36, 36]}>
      {(data) => (
        <>
          <EventList
            tournament={tournament}
            registrations={registrations}
            events={data}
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
