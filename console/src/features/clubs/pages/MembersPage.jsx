import { PENDING_MEMBERSHIPS_QUERY } from '@feltnight/api/queries';
import { listRepeatedNames } from '@feltnight/domain/clubs';
import { formatCount, joinNames } from '@feltnight/domain/common';
import { useQuery } from '@feltnight/state';
import { Grid, Stack } from '@mantine/core';
import { Badge, Banner, ErrorState, PageHeader, Panel } from '../../../components/index.js';
import { useClubPlayers } from '../../../hooks/useClubPlayers.js';
import { useClub } from '../../../navigation/clubContext.js';
import { UnreachableMembersButton } from '../../news/components/UnreachableMembersButton.jsx';
import { InstantInvitationsPanel } from '../components/InstantInvitationsPanel.jsx';
import { InvitationPanel } from '../components/InvitationPanel.jsx';
import { JoinRequestRow } from '../components/MemberRows.jsx';
import { PeoplePanel } from '../components/PeoplePanel.jsx';
import { PersonList } from '../components/PersonList.jsx';

const MAX_LISTED_NAME_COUNT = 5;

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

function RepeatedNamesBanner() {
  const names = listRepeatedNames(useClubPlayers(useClub().id).data ?? []);
  if (names.length === 0) return null;
  const nameList = joinNames(names.slice(0, MAX_LISTED_NAME_COUNT));
  const otherCount = names.length - MAX_LISTED_NAME_COUNT;
  return (
    <Banner tone="warning">
      More than one player is called {nameList}
      {otherCount > 0 && `, with ${formatCount(otherCount, 'more repeated name')}`}. Link a guest
      who has joined, rename a guest, or ask a member to change their name.
    </Banner>
  );
}

export function MembersPage() {
  return (
    <>
      <PageHeader title="Members">
        <UnreachableMembersButton />
      </PageHeader>
      <Grid>
        <Grid.Col span={{ base: 12, lg: 8 }}>
          <Stack>
            <RepeatedNamesBanner />
            <JoinRequestsPanel />
            <PeoplePanel />
          </Stack>
        </Grid.Col>
        <Grid.Col span={{ base: 12, lg: 4 }}>
          <Stack>
            <InvitationPanel />
            <InstantInvitationsPanel />
          </Stack>
        </Grid.Col>
      </Grid>
    </>
  );
}
