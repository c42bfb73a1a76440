import { parseInvitationId } from '@feltnight/domain/clubs';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';

const PendingInvitationContext = createContext(null);

/**
 * Carries an invitation link across sign-in. `invitationId` is the one that waits in `deferredLink`,
 * and `acceptedId` the one that the user agreed to on the sign-in screen, which no URL can set.
 */
export function PendingInvitationProvider({ deferredLink, children }) {
  const [invitationId, setInvitationId] = useState(null);
  const [acceptedId, setAcceptedId] = useState(null);
  useEffect(() => {
    deferredLink.then((url) => setInvitationId(parseInvitationId(url)));
  }, [deferredLink]);
  const value = useMemo(
    () => ({ invitationId, acceptedId, setAcceptedId }),
    [invitationId, acceptedId],
  );
  return (
    <PendingInvitationContext.Provider value={value}>{children}</PendingInvitationContext.Provider>
  );
}

export function usePendingInvitation() {
  return useContext(PendingInvitationContext);
}
