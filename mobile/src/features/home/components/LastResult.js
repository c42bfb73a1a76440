import { FINISHED_TOURNAMENTS_QUERY } from '@feltnight/api/queries';
import { selectLastResult } from '@feltnight/domain/recap';
import { useQueries, useServerTime } from '@feltnight/state';
import { LastResultCard } from './LastResultCard.js';

// The query orders by start, and a side game can start later yet end sooner than the main one.
const CANDIDATE_COUNT = 2;

/** The latest result of all `memberships`. Renders nothing while there is no recent one. */
export function LastResult({ memberships, liveTournaments }) {
  const nowMs = useServerTime();
  const finishedTournaments = useQueries(
    FINISHED_TOURNAMENTS_QUERY,
    memberships.map(({ clubId }) => ({ clubId, maxCount: CANDIDATE_COUNT })),
  ).flatMap(({ data }) => data ?? []);
  const tournament = selectLastResult({ finishedTournaments, liveTournaments, nowMs });
  return tournament && <LastResultCard tournament={tournament} nowMs={nowMs} />;
}
