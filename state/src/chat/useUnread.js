import { UNREAD_MESSAGES_QUERY } from '@feltnight/api/queries';
import {
  excludeBlockedMessages,
  formatUnreadLabel,
  getChatReadAt,
  isUnreadMessage,
} from '@feltnight/domain/chat';
import { useEffect } from 'react';
import { useIsOnline } from '../connection/index.js';
import { useQuery } from '../queries/useQuery.js';
import { useApi } from '../services.js';
import { useActiveMembership, useProfile } from '../session/index.js';

// One more than the label can show. Home reads this many for each club.
const UNREAD_QUERY_SIZE = 10;

/** Returns the time up to which the user has read the club's chat, or null until it is known. */
export function useChatReadAt(clubId) {
  const profile = useProfile().data;
  const membership = useActiveMembership(clubId);
  return profile && membership ? getChatReadAt(profile, membership) : null;
}

/** Returns null, "3" or "9+". It reads only the messages after the user's read marker. */
export function useUnreadLabel(clubId) {
  const profile = useProfile().data;
  const readAt = useChatReadAt(clubId);
  const { data: messages } = useQuery(
    UNREAD_MESSAGES_QUERY,
    readAt === null
      ? null
      : {
          clubId,
          readAt,
          excludedUserIds: [...profile.blockedUserIds, profile.id],
          maxCount: UNREAD_QUERY_SIZE,
          isTransient: true,
        },
  );
  if (!messages) return null;
  const unreadMessages = excludeBlockedMessages(messages, profile.blockedUserIds).filter(
    (message) => isUnreadMessage(message, { userId: profile.id, readAt }),
  );
  return formatUnreadLabel(unreadMessages.length);
}

/** Moves the read marker to the newest message of another member while `isVisible`. */
export function useReadMarker(clubId, { messages, userId, isVisible }) {
  const api = useApi();
  const isOnline = useIsOnline();
  const readAt = useChatReadAt(clubId);
  const newestAt = messages.filter((message) => message.userId !== userId).at(-1)?.createdAt;
  const isMarkerBehind = readAt !== null && newestAt > readAt;
  const shouldMove = isVisible && isOnline && isMarkerBehind;

  useEffect(() => {
    // A failure only leaves the messages counted as unread until the next visit.
    if (shouldMove) api.markChatRead(clubId, newestAt).catch(() => {});
  }, [api, clubId, newestAt, shouldMove]);
}
