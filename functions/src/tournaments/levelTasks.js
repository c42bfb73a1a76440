import { getLevelEndTime, storeResolvedClock } from '@feltnight/domain/clock';
import { getDocument } from '../common/index.js';
import { updateTournament } from './writeChanges.js';

/** Enqueues `advanceLevel` for the end of the stored level whenever a write changes that time. */
export async function scheduleLevelTask({ getTaskQueue }, previousTournament, tournament) {
  const levelEndsAt = getLevelEndTime(tournament);
  if (levelEndsAt === null || levelEndsAt === getLevelEndTime(previousTournament)) return;
  await getTaskQueue('advanceLevel').enqueue(
    { tournamentId: tournament.id, levelEndsAt },
    { scheduleTime: new Date(levelEndsAt) },
  );
}

/**
 * Stores the level that devices already show. A stale or repeated task changes nothing. Returns
 * false when the task is early and must run again.
 */
export async function advanceLevel({ database }, { tournamentId, levelEndsAt }) {
  const reference = database.doc(`tournaments/${tournamentId}`);
  const isCurrent = (tournament) => tournament && getLevelEndTime(tournament) === levelEndsAt;
  // An early task reads outside a transaction, so that it takes no lock.
  if (Date.now() < levelEndsAt) return !isCurrent(await getDocument(reference));

  await database.runTransaction(async (transaction) => {
    const tournament = await getDocument(reference, transaction);
    if (!isCurrent(tournament)) return;
    updateTournament(database, tournament, storeResolvedClock(tournament, Date.now()), transaction);
  });
  return true;
}
