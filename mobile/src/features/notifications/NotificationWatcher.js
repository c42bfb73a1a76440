import { MESSAGE_QUERY } from '@feltnight/api/queries';
import { useMemberships, useProfile, useQuery } from '@feltnight/state';
import { useEffect } from 'react';

/** Calls `onObsolete(path)` when a displayed notification's message is deleted or read, or its club is left. */
export function NotificationWatcher({ data: { path, clubId, channelId, messageId }, onObsolete }) {
  const memberships = useMemberships();
  const readAt = useProfile().data?.chatReadAt[clubId];
  const message = useQuery(MESSAGE_QUERY, messageId ? { messageId, isTransient: true } : null).data;

  const isMember = memberships.activeMemberships.some((membership) => membership.clubId === clubId);
  // A notice about the membership itself is meant to outlast it.
  const hasLostAccess = memberships.isLive && !isMember && channelId !== 'membership';
  const isObsolete = hasLostAccess || Boolean(message?.deleted) || message?.createdAt <= readAt;

  useEffect(() => {
    if (isObsolete) onObsolete(path);
  }, [isObsolete, onObsolete, path]);

  return null;
}
