import { buildChatPath } from '@feltnight/domain/notifications';
import { selectIsStarted, useProfile, useServices } from '@feltnight/state';
import { useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useSelector } from 'react-redux';
import { closeOverlays } from '../../components/index.js';
import { navigationRef } from '../../navigation/navigationRef.js';
import { NotificationWatcher } from './NotificationWatcher.js';
import { useDisplayedNotifications } from './useDisplayedNotifications.js';
import { usePermissionRequest, usePushToken } from './usePushRegistration.js';

function isChatOnScreen(clubId) {
  if (AppState.currentState === 'background') return false;
  if (navigationRef.getCurrentRoute()?.name !== 'Chat') return false;
  const { routes, index } = navigationRef.getRootState();
  return routes[index].params.clubId === clubId;
}

function isAlreadySeen({ data: { path, clubId, messageTimeMs } }, profile) {
  if (path !== buildChatPath(clubId)) return false;
  return isChatOnScreen(clubId) || messageTimeMs <= profile.chatReadAt[clubId];
}

/** Registers the device, displays and withdraws notifications, and opens a tapped one's screen. */
export function PushListener() {
  const { crashReporter, pushGateway } = useServices();
  const { displayed, displayNotification, withdrawNotification } = useDisplayedNotifications();
  const profile = useProfile().data;
  const isReady = useSelector(selectIsStarted) && Boolean(profile);
  const linkTo = useLinkTo();
  usePushToken();
  usePermissionRequest();

  const handleMessage = useEffectEvent((pushMessage) => {
    if (isAlreadySeen(pushMessage, profile)) return;
    displayNotification(pushMessage).catch(crashReporter.reportError);
  });
  const handleOpen = useEffectEvent(({ path }) => {
    closeOverlays();
    linkTo(`/${path}`);
  });

  useEffect(() => {
    if (!isReady) return undefined;
    const unsubscribers = [
      pushGateway.onMessage((pushMessage) => handleMessage(pushMessage)),
      pushGateway.onOpen((data) => handleOpen(data)),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [pushGateway, isReady]);

  return displayed.map((data) => (
    <NotificationWatcher key={data.path} data={data} onObsolete={withdrawNotification} />
  ));
}
