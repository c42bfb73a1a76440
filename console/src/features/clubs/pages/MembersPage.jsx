import { PENDING_MEMBERSHIPS_QUERY } from '@feltnight/api/queries';
import { formatCount } from '@feltnight/domain/common';
import { useQuery } from '@feltnight/state';
import { Grid, Stack } from '@mantine/core';
import { Badge, ErrorState, PageHeader, Panel } from '../../../components/index.js';
import { useClub } from '../../../navigation/clubContext.js';
import { InvitationPanel } from '../components/InvitationPanel.jsx';
import { JoinRequestRow } from '../components/MemberRows.jsx';
import { PeoplePanel } from '../components/PeoplePanel.jsx';
import { PersonList } from '../components/PersonList.jsx';

function JoinRequestsPanel() {
  const { data = [], error, retry } = useQuery(PENDING_MEMBERSHIPS_QUERY, { clubId: useClub().id });
  if (data.length === 0 && !error) return null;
  const requests = [...data].sort((first, second) => first.joinedAt - second.joinedAt);
  return (
    <Panel
      title="Requests to join"
      actions={!error && <Badge tone="warning">{formatCount(data.length, 'request')}</Badge>}
    >
      {error ? (
        <ErrorState error={error} onRetry={retry} />
      ) : (
        <PersonList label="Requests" people={requests} Row={JoinRequestRow} />
      )}
    </Panel>
  );
}

export function MembersPage() {
  return (
    <>
      <PageHeader title="Members" />
      <Grid>
        <Grid.Col span={{ base: 12, lg: 8 }}>
          <Stack>
            <JoinRequestsPanel />
            <PeoplePanel />
          </Stack>
        </Grid.Col>
        <Grid.Col span={{ base: 12, lg: 4 }}>
          <InvitationPanel />
        </Grid.Col>
      </Grid>
    </>
  );
}
