import { LATEST_MESSAGES_QUERY, ORGANISER_MEMBERSHIPS_QUERY } from '@feltnight/api/queries';
import { buildChatRows, excludeBlockedMessages } from '@feltnight/domain/chat';
import { useEffect, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectClockOffsetMs } from '../connection/index.js';
import { useServerTime } from '../clock/useClock.js';
import { usePagedQuery } from '../queries/usePagedQuery.js';
import { useQuery } from '../queries/useQuery.js';
import { useProfile, useUser } from '../session/index.js';
import {
  removeOutgoingMessage,
  removeSentMessages,
  selectOutgoingMessages,
} from './outboxSlice.js';
import { useFirstUnreadId } from './useFirstUnreadId.js';
import { useChatReadAt, useReadMarker } from './useUnread.js';

// Every time zone's midnight falls on a quarter of an hour.
const DAY_LABEL_INTERVAL_MS = 15 * 60_000;
const PAGING = { orderField: 'createdAt', pageSize: 40 };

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

/**
 * Returns `{ readAt, openedAt }` as of when the chat last became visible, so that the unread
 * separator stays while the user reads. `readAt` is Infinity until the read marker is known.
 */
function useVisit(clubId, isVisible) {
  const readAt = useChatReadAt(clubId) ?? Infinity;
  const clockOffsetMs = useSelector(selectClockOffsetMs);
  const buildVisit = () => ({ readAt, openedAt: Date.now() + clockOffsetMs });
  const [visit, setVisit] = useState(buildVisit);
  const [wasVisible, setWasVisible] = useState(isVisible);
  if (wasVisible !== isVisible) setWasVisible(isVisible);
  const isMarkerNew = visit.readAt === Infinity && readAt !== Infinity;
  if (isMarkerNew || (isVisible && !wasVisible)) setVisit(buildVisit());
  return visit;
}

function describePaging({ hasMore, isLive, isLoadingMore, loadMoreError, loadMore, retry }) {
  // A cursor from a stored page can be weeks old, which would leave the first page unbounded.
  const canLoadOlder = hasMore && isLive && !isLoadingMore;
  return {
    hasOlderMessages: hasMore,
    canLoadOlder,
    isLoading: isLoadingMore,
    error: loadMoreError,
    loadOlderMessages: () => canLoadOlder && (loadMoreError ? retry() : loadMore()),
  };
}

/**
 * Returns the messages' `query`, the `rows` of `buildChatRows` with outgoing messages last,
 * `paging` and `firstUnreadId`. Marks the chat read while `isVisible`. Remount it when `clubId`
 * changes.
 */
export function useChat(clubId, { isVisible, includesBlockedMembers = false }) {
  const userId = useUser()?.id;
  const blockedUserIds = useProfile().data?.blockedUserIds;
  const organisers = useQuery(ORGANISER_MEMBERSHIPS_QUERY, { clubId }).data;
  const query = usePagedQuery(LATEST_MESSAGES_QUERY, { clubId }, PAGING);
  const messages = useMemo(() => [...(query.data ?? [])].reverse(), [query.data]);
  const undeliveredMessages = useUndeliveredMessages(clubId, messages);
  const visit = useVisit(clubId, isVisible);
  const nowMs = useServerTime(DAY_LABEL_INTERVAL_MS);
  useReadMarker(clubId, { messages, userId, isVisible });

  const hasOlderMessages = query.hasMore;
  const hiddenUserIds = includesBlockedMembers ? null : blockedUserIds;
  const rows = useMemo(() => {
    const visibleMessages = excludeBlockedMessages(messages, hiddenUserIds ?? []);
    const organiserIds = (organisers ?? []).map((membership) => membership.userId);
    const context = { ...visit, userId, organiserIds, hasOlderMessages, nowMs };
    return buildChatRows([...visibleMessages, ...undeliveredMessages], context);
  }, [
    messages,
    undeliveredMessages,
    hiddenUserIds,
    organisers,
    userId,
    visit,
    hasOlderMessages,
    nowMs,
  ]);
  const firstUnreadId = useFirstUnreadId(visit, { query, rows });

  return { query, rows, paging: describePaging(query), firstUnreadId };
}
