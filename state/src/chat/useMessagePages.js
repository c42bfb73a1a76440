import {
  LATEST_MESSAGES_QUERY,
  MESSAGES_FROM_QUERY,
  MESSAGES_UNTIL_QUERY,
} from '@feltnight/api/queries';
import { mergeMessagePages } from '@feltnight/domain/chat';
import { useMemo, useState } from 'react';
import { useQueries, useQuery } from '../queries/useQuery.js';

const LATEST_PAGE_SIZE = 40;
const OLDER_PAGE_SIZE = 100;

/**
 * Subscribes to the club's latest messages, and to one more page for each `loadOlderMessages`.
 * Pages have fixed cursors, so that loading one does not read the others again.
 */
export function useMessagePages(clubId) {
  const [cursors, setCursors] = useState([]);
  const latest = useQuery(LATEST_MESSAGES_QUERY, { clubId, maxCount: LATEST_PAGE_SIZE });
  const olderPages = useQueries(
    MESSAGES_UNTIL_QUERY,
    cursors.map((untilAt) => ({ clubId, untilAt, maxCount: OLDER_PAGE_SIZE, isTransient: true })),
  );
  // New messages push others out of the latest page. This fills the gap to the first older page.
  const gap = useQuery(
    MESSAGES_FROM_QUERY,
    cursors.length > 0 ? { clubId, fromAt: cursors[0], isTransient: true } : null,
  );

  const messages = useMemo(
    () => mergeMessagePages([...olderPages, gap, latest].map(({ data }) => data ?? [])),
    [olderPages, gap, latest],
  );

  const oldestPage = olderPages.at(-1) ?? latest;
  const pageSize = oldestPage === latest ? LATEST_PAGE_SIZE : OLDER_PAGE_SIZE;
  const hasOlderMessages = !oldestPage.data || oldestPage.data.length >= pageSize;
  // A stored latest page can be weeks old, which would make the gap unbounded.
  const canLoadOlder = hasOlderMessages && latest.isLive && !oldestPage.isLoading;

  function loadOlderMessages() {
    if (!canLoadOlder) return;
    if (oldestPage.error) oldestPage.retry();
    else setCursors([...cursors, oldestPage.data.at(-1).createdAt]);
  }

  return {
    query: latest,
    messages,
    paging: {
      hasOlderMessages,
      canLoadOlder,
      isLoading: oldestPage.isLoading,
      error: oldestPage.error,
      loadOlderMessages,
    },
  };
}
