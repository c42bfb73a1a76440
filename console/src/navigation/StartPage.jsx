import { isOrganiser } from '@feltnight/domain/common';
import { useMemberships } from '@feltnight/state';
import { Button } from '@mantine/core';
import { Link, Navigate } from 'react-router';
import { MessagePage, PendingQueryPage } from '../components/index.js';
import { AccountButton } from './AccountButton.jsx';
import { buildClubPath } from './clubContext.js';
import { getLastClubId } from './lastClub.js';

/** Opens the club that the user organised last, or offers to create their first. */
export function StartPage() {
  const memberships = useMemberships();
  const clubIds = memberships.activeMemberships.filter(isOrganiser).map(({ clubId }) => clubId);
  const clubId = clubIds.includes(getLastClubId()) ? getLastClubId() : clubIds[0];
  if (clubId) return <Navigate to={buildClubPath(clubId)} replace />;
  if (!memberships.data) {
    return (
      <PendingQueryPage query={memberships}>
        <AccountButton />
      </PendingQueryPage>
    );
  }
  return (
    <MessagePage
      title="Start your club"
      message="Set up a club, invite your players and run your first night. Players join in the Feltnight app."
    >
      <Button component={Link} to="/clubs/new">
        Create a club
      </Button>
      <AccountButton />
    </MessagePage>
  );
}
