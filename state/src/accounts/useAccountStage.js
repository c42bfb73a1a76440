import { useEffect, useState } from 'react';
import { useProfile, useUser } from '../session/index.js';
import { useSignOut } from './useSignOut.js';

/**
 * Returns `signedOut`, `loadingProfile`, `missingProfile` or `ready`. A profile disappears only
 * when its account is deleted, possibly on another device, so that signs the user out.
 */
export function useAccountStage() {
  const userId = useUser()?.id ?? null;
  const profile = useProfile().data;
  const signOut = useSignOut();
  const [loadedUserId, setLoadedUserId] = useState(null);
  if ((profile || !userId) && loadedUserId !== userId) setLoadedUserId(userId);

  const isDeleted = profile === null && loadedUserId === userId;
  useEffect(() => {
    if (isDeleted) signOut();
  }, [isDeleted, signOut]);

  if (!userId) return 'signedOut';
  if (profile === undefined || isDeleted) return 'loadingProfile';
  return profile ? 'ready' : 'missingProfile';
}
