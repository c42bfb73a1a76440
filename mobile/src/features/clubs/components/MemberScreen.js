import { Screen, ScreenHeader } from '../../../components/index.js';
import { useOwnMembership } from '../useOwnMembership.js';
import { MembershipGate } from './MembershipGate.js';

/** A pushed screen of `clubId`. Only active members see `trailing` and `children`. */
export function MemberScreen({ clubId, title, trailing, children }) {
  const membership = useOwnMembership(clubId).data;
  return (
    <Screen>
      <ScreenHeader
        title={title}
        subtitle={membership?.clubName}
        trailing={membership?.status === 'active' && trailing}
      />
      <MembershipGate clubId={clubId}>{children}</MembershipGate>
    </Screen>
  );
}
