import { useSignOut } from '@feltnight/state';
import { useRemovePushToken } from '../notifications/useRemovePushToken.js';

/** Returns a function that removes this device's push token and then signs out. */
export function useDeviceSignOut() {
  const removePushToken = useRemovePushToken();
  const signOut = useSignOut();
  return async function signOutDevice() {
    await removePushToken();
    await signOut();
  };
}
