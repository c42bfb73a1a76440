import { useEffect, useState } from 'react';
import { useProfile, useUser } from '../session/index.js';
import { useSignOut } from './useSignOut.js';

/**
 * Returns `signedOut`, `loadingProfile`, `missingProfile` or `ready`. It signs the user out when
 * another device has ended the session: the profile disappears when its account is deleted, and is
 * denied after a password change.
 */
export function useAccountStage() {
  const userId = useUser()?.id ?? null;
  const { data: profile, error } = useProfile();
  const signOut = useSignOut();
  const [loadedUserId, setLoadedUserId] = useState(null);
  if ((profile || !userId) && loadedUserId !== userId) setLoadedUserId(userId);

  const isDeleted = profile === null && loadedUserId === userId;
  const isSessionEnded = isDeleted || error?.code === 'permission-denied';
  useEffect(() => {
    if (isSessionEnded) signOut();
  }, [isSessionEnded, signOut]);

  if (!userId) return 'signedOut';
  if (profile === undefined || isDeleted) return 'loadingProfile';
  return profile ? 'ready' : 'missingProfile';
}
