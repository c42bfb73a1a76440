import { usePagedQuery } from '@feltnight/state';
import { Button } from '@mantine/core';
import { ErrorBanner, QueryState } from '../../../components/index.js';
import { EventList } from './EventList.jsx';

export const EVENT_PAGE_SIZE = 30;

/** The tournament's stored events, newest first, a page at a time. It has no heading or frame. */
export function EventLog({ tournament, registrations, renderAction }) {
  const events = usePagedQuery(
    'tournamentEvents',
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
          <ErrorBanner error={events.loadMoreError} mt="xs" />
          {events.hasMore && (
            <Button
              variant="default"
              fullWidth
              mt="xs"
              loading={events.isLoadingMore}
              onClick={events.loadMoreError ? events.retry : events.loadMore}
            >
              Show earlier
            </Button>
          )}
        </>
      )}
    </QueryState>
  );
}
