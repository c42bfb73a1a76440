import { shallowEqual, useSelector } from 'react-redux';
import { getQueryName } from './queryKeys.js';

/**
 * Returns the stored documents of `queries` in `clubIds`, under any params and without a listener.
 * A document that several entries hold is returned once, as it was last received.
 */
export function useStoredDocuments(queries, clubIds) {
  return useSelector(({ queries: { entries } }) => {
    if (clubIds.length === 0) return [];
    const documents = Object.entries(entries)
      .filter(([, { clubId }]) => clubIds.includes(clubId))
      .filter(([key]) => queries.some(({ name }) => name === getQueryName(key)))
      .map(([, entry]) => entry)
      .sort((first, second) => first.receivedAt - second.receivedAt)
      .flatMap(({ data }) => data ?? []);
    return [...new Map(documents.map((document) => [document.id, document])).values()];
  }, shallowEqual);
}
