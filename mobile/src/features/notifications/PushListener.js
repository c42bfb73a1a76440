import { buildChatPath } from '@feltnight/domain/notifications';
import { useProfile, useServices } from '@feltnight/state';
import { useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { navigationRef } from '../../navigation/navigationRef.js';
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

/** Registers the device, displays arriving notifications, and opens the screen of a tapped one. */
export function PushListener() {
  const { crashReporter, notifications, pushGateway } = useServices();
  const profile = useProfile().data;
  const hasProfile = Boolean(profile);
  const linkTo = useLinkTo();
  usePushToken();
  usePermissionRequest();

  const handleMessage = useEffectEvent((pushMessage) => {
    if (isAlreadySeen(pushMessage, profile)) return;
    notifications.displayNotification(pushMessage).catch(crashReporter.reportError);
  });
  const handleOpen = useEffectEvent(({ path }) => linkTo(`/${path}`));

  useEffect(() => {
    if (!hasProfile) return undefined;
    const unsubscribers = [
      pushGateway.onMessage((pushMessage) => handleMessage(pushMessage)),
      pushGateway.onOpen((data) => handleOpen(data)),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [pushGateway, hasProfile]);

  return null;
}
