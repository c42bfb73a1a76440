import { splitIntoChunks } from '@feltnight/domain/common';
import { useServerTime } from '@feltnight/state';

const PAGE_DURATION_MS = 8000;

/**
 * Cycles through `items` a page at a time, since nobody scrolls a TV. Pages are filled evenly.
 * `pageLabel` is null when there is only one.
 */
export function usePageRotation(items, maxPageSize) {
  const nowMs = useServerTime(PAGE_DURATION_MS);
  if (items.length <= maxPageSize) return { pageItems: items, pageLabel: null };
  const pageSize = Math.ceil(items.length / Math.ceil(items.length / maxPageSize));
  const pages = splitIntoChunks(items, pageSize);
  const pageIndex = (nowMs / PAGE_DURATION_MS) % pages.length;
  return { pageItems: pages[pageIndex], pageLabel: `Page ${pageIndex + 1} of ${pages.length}` };
}
