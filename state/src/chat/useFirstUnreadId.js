import { useEffect, useState } from 'react';

const MAX_PRELOADED_MESSAGE_COUNT = 200;

/**
 * Loads the pages of `query` back to the read marker of `visit`. Then returns the id of the first
 * unread message among `rows`, where the chat opens, or null. It changes once a visit at most.
 */
export function useFirstUnreadId(visit, { query, rows }) {
  const { data: messages = [], hasMore, isLive, isStale, isLoadingMore, loadMore } = query;
  const needsOlderPage =
    isLive &&
    hasMore &&
    !query.loadMoreError &&
    messages.length < MAX_PRELOADED_MESSAGE_COUNT &&
    messages.at(-1)?.createdAt > visit.readAt;
  useEffect(() => {
    if (needsOlderPage) loadMore();
  }, [needsOlderPage, loadMore]);

  const [firstUnread, setFirstUnread] = useState(null);
  const isSettled = (isLive || isStale) && !needsOlderPage && !isLoadingMore;
  const row = rows.find(({ isFirstUnread }) => isFirstUnread);
  if (isSettled && row && firstUnread?.visit !== visit) {
    setFirstUnread({ visit, messageId: row.message.id });
  }
  return firstUnread?.messageId ?? null;
}
