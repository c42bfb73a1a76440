import { useIsOnline, useServices } from '@feltnight/state';

const REMOVAL_TIMEOUT_MS = 3000;

/** Returns an async function that detaches this device from the account. It never rejects. */
export function useRemovePushToken() {
  const { api, pushGateway } = useServices();
  const isOnline = useIsOnline();

  return async function removePushToken() {
    try {
      const token = await pushGateway.unregister();
      if (token && isOnline) await api.removePushToken(token, { timeoutMs: REMOVAL_TIMEOUT_MS });
    } catch {
      // A token that stays in the profile has no listener, and newer tokens displace it.
    }
  };
}
