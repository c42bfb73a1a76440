import { formatCount } from '@feltnight/domain';
import { useQuery } from '@feltnight/state';
import { useState } from 'react';
import { Screen, ScreenHeader } from '../../../components/index.js';
import { useOwnMembership } from '../useOwnMembership.js';
import { ClubMenu } from './ClubMenu.js';
import { LeaveClubDialog } from './LeaveClubDialog.js';
import { MembershipGate } from './MembershipGate.js';

/** The header and menu above a club's tabs. Only active members see `children`. */
export function ClubFrame({ clubId, children }) {
  const membership = useOwnMembership(clubId).data;
  const isActive = membership?.status === 'active';
  const club = useQuery('club', isActive ? { clubId } : null).data;
  // A copy, because the listener reports the deleted membership before the request returns.
  const [membershipToLeave, setMembershipToLeave] = useState(null);

  return (
    <Screen>
      <ScreenHeader
        title={club?.name ?? membership?.clubName ?? 'Club'}
        subtitle={club && `${club.town} · ${formatCount(club.memberCount, 'member')}`}
        trailing={
          isActive && (
            <ClubMenu membership={membership} onLeave={() => setMembershipToLeave(membership)} />
          )
        }
      />
      <MembershipGate clubId={clubId}>{children}</MembershipGate>
      {membershipToLeave && (
        <LeaveClubDialog
          membership={membershipToLeave}
          onClose={() => setMembershipToLeave(null)}
        />
      )}
    </Screen>
  );
}
