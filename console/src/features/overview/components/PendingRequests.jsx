import { PENDING_MEMBERSHIPS_QUERY } from '@feltnight/api/queries';
import { formatCount, sortByDisplayName } from '@feltnight/domain/common';
import { useQuery } from '@feltnight/state';
import { Button, Stack, Text } from '@mantine/core';
import { Link } from 'react-router';
import { Badge, Panel, PlayerLabel, QueryState } from '../../../components/index.js';
import { buildClubPath, useClub } from '../../../navigation/clubContext.js';

const SHOWN_REQUEST_COUNT = 2;

export function PendingRequests() {
  const club = useClub();
  const query = useQuery(PENDING_MEMBERSHIPS_QUERY, { clubId: club.id });
  const requestCount = query.data?.length ?? 0;

  function renderRequests(memberships) {
    const hiddenCount = requestCount - SHOWN_REQUEST_COUNT;
    return (
      <Stack gap="xs" flex={1}>
        {requestCount === 0 && (
          <Text c="dimmed">
            Nobody is waiting.
            <br />
            The club has {formatCount(club.memberCount, 'member')}.
          </Text>
        )}
        {sortByDisplayName(memberships)
          .slice(0, SHOWN_REQUEST_COUNT)
          .map(({ id, displayName }) => (
            <PlayerLabel key={id} displayName={displayName} />
          ))}
        {hiddenCount > 0 && (
          <Text size="sm" c="dimmed">
            and {hiddenCount} more
          </Text>
        )}
        <Button
          component={Link}
          to={buildClubPath(club.id, 'members')}
          variant={requestCount > 0 ? 'light' : 'default'}
          mt="auto"
        >
          {requestCount > 0 ? `Review ${formatCount(requestCount, 'request')}` : 'Invite players'}
        </Button>
      </Stack>
    );
  }

  return (
    <Panel
      title="Requests to join"
      actions={requestCount > 0 && <Badge tone="live">{requestCount}</Badge>}
      display="flex"
      style={{ flexDirection: 'column' }}
    >
      <QueryState query={query} skeletonHeights={[120]}>
        {renderRequests}
      </QueryState>
    </Panel>
  );
}
