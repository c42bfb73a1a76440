import { useServices } from '@feltnight/state';
import { useEffect, useState } from 'react';

/** Returns the system's permission (null until read) and a function that helps to grant it. */
export function useNotificationPermission() {
  const { appLifecycle, crashReporter, notifications } = useServices();
  const [permission, setPermission] = useState(null);

  // The user changes the permission outside the app, so it is read again on each return.
  useEffect(() => {
    const readPermission = () =>
      notifications.getPermission().then(setPermission, crashReporter.reportError);
    readPermission();
    return appLifecycle.subscribeToForeground(readPermission);
  }, [appLifecycle, crashReporter, notifications]);

  async function enableNotifications() {
    if (permission === 'undetermined') setPermission(await notifications.requestPermission());
    else await notifications.openSettings();
  }

  return { permission, enableNotifications };
}
