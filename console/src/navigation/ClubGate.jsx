import { isOrganiser } from '@feltnight/domain';
import { useMemberships, useQuery } from '@feltnight/state';
import { Button } from '@mantine/core';
import { mdiLock } from '@mdi/js';
import { useEffect } from 'react';
import { Link, Outlet, useParams } from 'react-router';
import { CenteredPage, EmptyState, QueryState } from '../components/index.js';
import { ClubContext } from './clubContext.js';
import { storeLastClubId } from './lastClub.js';

/** Provides the route's club to its pages, for its organisers only. */
export function ClubGate() {
  const { clubId } = useParams();
  const memberships = useMemberships();
  const hasAccess = memberships.activeMemberships.some(
    (membership) => membership.clubId === clubId && isOrganiser(membership),
  );
  const club = useQuery('club', hasAccess ? { clubId } : null);

  useEffect(() => {
    if (hasAccess) storeLastClubId(clubId);
  }, [hasAccess, clubId]);

  if (hasAccess && club.data) {
    return (
      <ClubContext.Provider key={clubId} value={club.data}>
        <Outlet />
      </ClubContext.Provider>
    );
  }
  return (
    <CenteredPage width={640}>
      <QueryState query={hasAccess ? club : memberships}>
        {() => (
          <EmptyState
            icon={mdiLock}
            title="Organisers only"
            message="You don't organise this club. Players follow it in the Feltnight app."
          >
            <Button component={Link} to="/">
              Go to my clubs
            </Button>
          </EmptyState>
        )}
      </QueryState>
    </CenteredPage>
  );
}
