import { useMemberships, useProfile, useServices } from '@feltnight/state';
import { useEffect, useEffectEvent } from 'react';

export const PERMISSION_REQUESTED_KEY = 'feltnight-notification-permission-requested';

/** Stores this device's token in the profile each time the server confirms a profile without it. */
export function usePushToken() {
  const { api, pushGateway } = useServices();
  const profile = useProfile();
  const isProfileLive = profile.isLive && Boolean(profile.data);
  // A password change clears the tokens of every phone, this one included.
  const minSignInTimeSec = profile.data?.minSignInTimeSec;

  // Not a dependency of the effect, which would otherwise restore the token that sign-out removes.
  const isTokenStored = useEffectEvent((token) => profile.data?.pushTokens.includes(token));

  useEffect(() => {
    if (!isProfileLive) return;
    pushGateway
      .register()
      .then((token) => isTokenStored(token) || api.savePushToken(token))
      // The next connection or launch tries again.
      .catch(() => {});
  }, [api, pushGateway, isProfileLive, minSignInTimeSec]);
}

/** Asks for permission once per installation, when the user first has a club to hear from. */
export function usePermissionRequest() {
  const { crashReporter, notifications, storage } = useServices();
  const { activeMemberships, pendingMemberships } = useMemberships();
  const hasClub = activeMemberships.length + pendingMemberships.length > 0;

  useEffect(() => {
    // Android reports "denied" both before the first request and after a refusal.
    async function requestPermissionOnce() {
      if (await storage.getItem(PERMISSION_REQUESTED_KEY)) return;
      await storage.setItem(PERMISSION_REQUESTED_KEY, 'true');
      await notifications.requestPermission();
    }
    if (hasClub) requestPermissionOnce().catch(crashReporter.reportError);
  }, [crashReporter, notifications, storage, hasClub]);
}

/** Discards the token and the displayed notifications, also when another device ended the session. */
export function usePushCleanUp(isSignedOut) {
  const { crashReporter, pushGateway } = useServices();
  useEffect(() => {
    if (isSignedOut) pushGateway.unregister().catch(crashReporter.reportError);
  }, [crashReporter, pushGateway, isSignedOut]);
}
