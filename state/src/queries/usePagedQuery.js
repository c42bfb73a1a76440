import { useCallback, useMemo, useState } from 'react';
import { buildQueryKey } from './queryKeys.js';
import { combineQueries, DISABLED_QUERY, useQueries } from './useQuery.js';

const NO_CURSORS = [];

// Every page but the last lies between two cursors, so an insert or a delete leaves no gap.
function listPageParams(params, cursors, pageSize) {
  if (cursors.length === 0) return [{ ...params, maxCount: pageSize }];
  return [...cursors, undefined].map((through, index) => ({
    ...params,
    after: cursors[index - 1],
    ...(through ? { through } : { maxCount: pageSize }),
    isTransient: true,
  }));
}

function mergePages(pages) {
  if (pages.length === 0) return DISABLED_QUERY;
  const combined = combineQueries(...pages);
  return { ...combined, data: combined.data?.flat() };
}

/**
 * Subscribes to a list query that uses `selectPage(orderField)`, and to `pageSize` more documents
 * on each `loadMore`. Only the first page is stored for offline use.
 */
export function usePagedQuery(query, params, { orderField, pageSize }) {
  const baseKey = params && buildQueryKey(query, params);
  const [paging, setPaging] = useState({ baseKey, cursors: NO_CURSORS });
  const cursors = paging.baseKey === baseKey ? paging.cursors : NO_CURSORS;

  const pages = useQueries(query, params ? listPageParams(params, cursors, pageSize) : []);
  const current = useMemo(() => mergePages(pages), [pages]);
  const isLoadingMore = cursors.length > 0 && current.data === undefined;
  // The shorter list stays subscribed and on screen until the longer one arrives.
  const previousPages = useQueries(
    query,
    isLoadingMore ? listPageParams(params, cursors.slice(0, -1), pageSize) : [],
  );
  const previous = useMemo(() => mergePages(previousPages), [previousPages]);

  const lastDocument = isLoadingMore ? undefined : pages.at(-1)?.data?.[pageSize - 1];
  const loadMore = useCallback(() => {
    if (!lastDocument) return;
    setPaging({ baseKey, cursors: [...cursors, [lastDocument[orderField], lastDocument.id]] });
  }, [baseKey, cursors, lastDocument, orderField]);

  return {
    ...(isLoadingMore ? previous : current),
    retry: current.retry,
    hasMore: isLoadingMore || Boolean(lastDocument),
    isLoadingMore: isLoadingMore && !current.error,
    loadMoreError: isLoadingMore ? current.error : null,
    loadMore,
  };
}
