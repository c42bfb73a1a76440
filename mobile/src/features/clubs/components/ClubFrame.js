import { CLUB_QUERY } from '@feltnight/api/queries';
import { useQuery } from '@feltnight/state';
import { useState } from 'react';
import { IconButton, Screen, ScreenHeader } from '../../../components/index.js';
import { describeClub } from '../describeClub.js';
import { useOwnMembership } from '../useOwnMembership.js';
import { ClubMenuSheet } from './ClubMenuSheet.js';
import { MembershipGate } from './MembershipGate.js';

/** The header and menu above a club's tabs. Only active members see `children`. */
export function ClubFrame({ clubId, children }) {
  const membership = useOwnMembership(clubId).data;
  const isActive = membership?.status === 'active';
  const club = useQuery(CLUB_QUERY, isActive ? { clubId } : null).data;
  // A copy, because on leaving, the membership disappears before the request returns.
  const [menuMembership, setMenuMembership] = useState(null);

  return (
    <Screen>
      <ScreenHeader
        title={club?.name ?? membership?.clubName ?? 'Club'}
        subtitle={club && describeClub(club)}
        trailing={
          isActive && (
            <IconButton
              icon="dots-horizontal"
              label="Club menu"
              onPress={() => setMenuMembership(membership)}
            />
          )
        }
      />
      <MembershipGate clubId={clubId}>{children}</MembershipGate>
      {menuMembership && (
        <ClubMenuSheet membership={menuMembership} onClose={() => setMenuMembership(null)} />
      )}
    </Screen>
  );
}
