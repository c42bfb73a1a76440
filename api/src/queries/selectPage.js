import { documentId, endAt, limit, orderBy, startAfter } from 'firebase/firestore';

/**
 * Returns the constraints of one page, newest first by the timestamp `fieldName`. The page follows
 * the cursor `after`, and ends with the cursor `through` or else after `maxCount` documents. A
 * cursor is `[epochMs, documentId]`.
 */
export function selectPage(fieldName, { after, through, maxCount }) {
  const convertCursor = ([epochMs, id]) => [new Date(epochMs), id];
  return [
    orderBy(fieldName, 'desc'),
    orderBy(documentId(), 'desc'),
    ...(after ? [startAfter(...convertCursor(after))] : []),
    through ? endAt(...convertCursor(through)) : limit(maxCount),
  ];
}
