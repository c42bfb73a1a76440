import { CLUB_QUERY } from '@feltnight/api/queries';
import { isOrganiser } from '@feltnight/domain/common';
import { useMemberships, useQuery, useUser } from '@feltnight/state';
import { Button, Stack } from '@mantine/core';
import { mdiCellphone, mdiHelp } from '@mdi/js';
import { useEffect } from 'react';
import { Link, Outlet, useLocation, useParams } from 'react-router';
import { MessagePage, PendingQueryPage } from '../components/index.js';
import { useConfirmedQuery } from '../hooks/useConfirmedQuery.js';
import { AccountButton } from './AccountButton.jsx';
import { isAppPath } from './appLinks.js';
import { buildClubPath, ClubContext } from './clubContext.js';
import { storeLastClubId } from './lastClub.js';
import { OpenInAppButton, StoreButtons } from './OpenInAppButton.jsx';

function OrganisersOnlyPage({ clubId }) {
  const { pathname } = useLocation();
  const { email } = useUser();
  return (
    <MessagePage
      icon={mdiCellphone}
      title="Organisers only"
      message={`${email} doesn't organise this club. Players register and follow the clock in the Feltnight app.`}
    >
      <Stack w="100%" maw={420} align="stretch">
        <OpenInAppButton pathname={isAppPath(pathname) ? pathname : buildClubPath(clubId)} />
        <StoreButtons />
      </Stack>
      <Button component={Link} to="/" variant="default">
        Go to my clubs
      </Button>
      <AccountButton />
    </MessagePage>
  );
}

function MissingClubPage() {
  return (
    <MessagePage icon={mdiHelp} title="Club not found" message="This club no longer exists.">
      <Button component={Link} to="/clubs/new">
        Create a club
      </Button>
      <AccountButton />
    </MessagePage>
  );
}

/** Provides the route's club to its pages, for its organisers only. */
export function ClubGate() {
  const { clubId } = useParams();
  const memberships = useMemberships();
  const hasAccess = memberships.activeMemberships.some(
    (membership) => membership.clubId === clubId && isOrganiser(membership),
  );
  // Stored memberships may predate a promotion, so they can grant access but not refuse it.
  const confirmedMemberships = useConfirmedQuery(memberships);
  const club = useQuery(CLUB_QUERY, hasAccess ? { clubId } : null);
  const query = hasAccess ? club : confirmedMemberships;

  useEffect(() => {
    if (hasAccess) storeLastClubId(clubId);
  }, [hasAccess, clubId]);

  if (query.data === undefined) {
    return (
      <PendingQueryPage query={query}>
        <AccountButton />
      </PendingQueryPage>
    );
  }
  if (!hasAccess) return <OrganisersOnlyPage clubId={clubId} />;
  if (!club.data) return <MissingClubPage />;
  return (
    <ClubContext.Provider key={clubId} value={club.data}>
      <Outlet />
    </ClubContext.Provider>
  );
}
