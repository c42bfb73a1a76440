import { useSelector } from 'react-redux';
import { buildQueryKey } from './queryKeys.js';
import { useQuery } from './useQuery.js';

/** Reads a query into the stored cache whenever its copy is missing or older than `maxAgeMs`. */
export function usePrefetch(query, params, maxAgeMs) {
  const key = buildQueryKey(query, params);
  const isCurrent = useSelector(
    ({ queries }) => Date.now() - queries.entries[key]?.receivedAt < maxAgeMs,
  );
  useQuery(query, isCurrent ? null : params);
}
