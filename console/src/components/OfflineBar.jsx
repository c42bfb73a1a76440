import { useIsOnline } from '@feltnight/state';
import { mdiWifiOff } from '@mdi/js';
import { Banner } from './Banner.jsx';

/** `isOffline` forces the bar, for a request that failed on a network that reports no fault. */
export function OfflineBar({ isOffline, ...props }) {
  if (useIsOnline() && !isOffline) return null;
  return (
    <Banner tone="warning" icon={mdiWifiOff} {...props}>
      Offline
    </Banner>
  );
}
