import { ORGANISER_MEMBERSHIPS_QUERY } from '@feltnight/api/queries';
import { buildChatRows, excludeBlockedMessages } from '@feltnight/domain/chat';
import { useEffect, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectClockOffsetMs } from '../connection/index.js';
import { useServerTime } from '../hooks/useClock.js';
import { useQuery } from '../queries/useQuery.js';
import { useProfile, useUser } from '../session/index.js';
import {
  removeOutgoingMessage,
  removeSentMessages,
  selectOutgoingMessages,
} from './outboxSlice.js';
import { useMessagePages } from './useMessagePages.js';
import { useChatReadAt, useReadMarker } from './useUnread.js';

// Every time zone's midnight falls on a quarter of an hour.
const DAY_LABEL_INTERVAL_MS = 15 * 60_000;

/** Returns the club's outgoing messages that are not among `messages`, and removes the others. */
function useUndeliveredMessages(clubId, messages) {
  const dispatch = useDispatch();
  const outgoingMessages = useSelector(selectOutgoingMessages);
  const storedIds = useMemo(() => new Set(messages.map(({ id }) => id)), [messages]);

  useEffect(() => {
    outgoingMessages
      .filter(({ id }) => storedIds.has(id))
      .forEach(({ id }) => dispatch(removeOutgoingMessage(id)));
  }, [dispatch, outgoingMessages, storedIds]);

  // A message that was sent after the chat closed may have left the latest page since.
  useEffect(() => {
    dispatch(removeSentMessages());
  }, [dispatch]);

  return useMemo(
    () =>
      outgoingMessages.filter((message) => message.clubId === clubId && !storedIds.has(message.id)),
    [clubId, outgoingMessages, storedIds],
  );
}

/** Returns the first known read marker, so that the unread separator stays while the user reads. */
function useInitialReadAt(clubId) {
  const readAt = useChatReadAt(clubId);
  const [initialReadAt, setInitialReadAt] = useState(readAt);
  if (initialReadAt === null && readAt !== null) setInitialReadAt(readAt);
  return initialReadAt ?? Infinity;
}

/**
 * Returns the `query` of the latest page, the `rows` of `buildChatRows` with outgoing messages
 * last, and `paging`. Marks the chat read while `isVisible`. Remount it when `clubId` changes.
 */
export function useChat(clubId, { isVisible, includesBlockedMembers = false }) {
  const userId = useUser()?.id;
  const blockedUserIds = useProfile().data?.blockedUserIds;
  const organisers = useQuery(ORGANISER_MEMBERSHIPS_QUERY, { clubId }).data;
  const { query, messages, paging } = useMessagePages(clubId);
  const undeliveredMessages = useUndeliveredMessages(clubId, messages);
  const readAt = useInitialReadAt(clubId);
  const clockOffsetMs = useSelector(selectClockOffsetMs);
  const [openedAt] = useState(() => Date.now() + clockOffsetMs);
  const nowMs = useServerTime(DAY_LABEL_INTERVAL_MS);
  useReadMarker(clubId, { messages, userId, isVisible });

  const { hasOlderMessages } = paging;
  const hiddenUserIds = includesBlockedMembers ? null : blockedUserIds;
  const rows = useMemo(() => {
    const visibleMessages = excludeBlockedMessages(messages, hiddenUserIds ?? []);
    const organiserIds = (organisers ?? []).map((membership) => membership.userId);
    const context = { userId, organiserIds, readAt, openedAt, hasOlderMessages, nowMs };
    return buildChatRows([...visibleMessages, ...undeliveredMessages], context);
  }, [
    messages,
    undeliveredMessages,
    hiddenUserIds,
    organisers,
    userId,
    readAt,
    openedAt,
    hasOlderMessages,
    nowMs,
  ]);

  return { query, rows, paging };
}
