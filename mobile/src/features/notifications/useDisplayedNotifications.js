import { useServices } from '@feltnight/state';
import { useCallback, useEffect, useState } from 'react';

const excludePath = (notifications, path) => notifications.filter((data) => data.path !== path);

/**
 * Returns the `data` of each notification that the system displays, including those from before
 * this launch, and the functions that display and withdraw one.
 */
export function useDisplayedNotifications() {
  const { appLifecycle, crashReporter, notifications } = useServices();
  const [displayed, setDisplayed] = useState([]);

  // The user dismisses notifications outside the app, so they are listed again on each return.
  useEffect(() => {
    const listNotifications = () =>
      notifications.listNotifications().then(setDisplayed, crashReporter.reportError);
    listNotifications();
    return appLifecycle.subscribeToForeground(listNotifications);
  }, [appLifecycle, crashReporter, notifications]);

  async function displayNotification(pushMessage) {
    await notifications.displayNotification(pushMessage);
    const { data } = pushMessage;
    setDisplayed((current) => [...excludePath(current, data.path), data]);
  }

  const withdrawNotification = useCallback(
    (path) => {
      setDisplayed((current) => excludePath(current, path));
      notifications.cancelNotification(path).catch(crashReporter.reportError);
    },
    [crashReporter, notifications],
  );

  return { displayed, displayNotification, withdrawNotification };
}
