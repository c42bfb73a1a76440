import { splitIntoChunks } from '@feltnight/domain/common';
import { useServerTime } from '@feltnight/state';
import { useState } from 'react';

const PAGE_DURATION_MS = 8000;

/** Returns how often `durationMs` has ticked since the mount, so that a list opens on its top. */
export function useTickCount(durationMs) {
  const nowMs = useServerTime(durationMs);
  const [mountedAtMs] = useState(nowMs);
  // A clock synchronization can move `nowMs` backwards.
  return Math.abs(nowMs - mountedAtMs) / durationMs;
}

/**
 * Cycles through `items` a page at a time, since nobody scrolls a TV. Pages are filled evenly.
 * `pageLabel` is null when there is only one.
 */
export function usePageRotation(items, maxPageSize) {
  const tickCount = useTickCount(PAGE_DURATION_MS);
  if (items.length <= maxPageSize) return { pageItems: items, pageLabel: null };
  const pageSize = Math.ceil(items.length / Math.ceil(items.length / maxPageSize));
  const pages = splitIntoChunks(items, pageSize);
  const pageIndex = tickCount % pages.length;
  return { pageItems: pages[pageIndex], pageLabel: `Page ${pageIndex + 1} of ${pages.length}` };
}
