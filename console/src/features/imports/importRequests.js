import { FINISH_IMPORT, IMPORT_CHUNK, UNDO_IMPORT } from '@feltnight/api/operations';
import {
  ACTIVE_MEMBERSHIPS_QUERY,
  FINISHED_TOURNAMENTS_QUERY,
  GUESTS_QUERY,
  LEAGUES_QUERY,
  OPEN_TOURNAMENTS_QUERY,
} from '@feltnight/api/queries';

// One read may return years of results.
const BULK_REQUEST = { timeoutMs: 60_000 };

// Firestore's highest query limit.
const MAX_TOURNAMENT_COUNT = 10_000;

export function fetchFinishedTournaments(api, clubId) {
  return api.fetchQuery(
    FINISHED_TOURNAMENTS_QUERY,
    { clubId, maxCount: MAX_TOURNAMENT_COUNT },
    BULK_REQUEST,
  );
}

/** Returns what a file is matched against: `{ storedTournaments, leagues, clubPlayers }`. */
export async function fetchClubRecords(api, clubId) {
  const [finishedTournaments, openTournaments, leagues, memberships, guests] = await Promise.all([
    fetchFinishedTournaments(api, clubId),
    ...[OPEN_TOURNAMENTS_QUERY, LEAGUES_QUERY, ACTIVE_MEMBERSHIPS_QUERY, GUESTS_QUERY].map(
      (query) => api.fetchQuery(query, { clubId }),
    ),
  ]);
  const clubPlayers = [
    ...memberships.map((member) => ({ ...member, playerId: member.userId, isGuest: false })),
    ...guests.map((guest) => ({ ...guest, playerId: guest.id, isGuest: true })),
  ];
  return { storedTournaments: [...finishedTournaments, ...openTournaments], leagues, clubPlayers };
}

export function storeImportChunk(api, input) {
  return api.executeOperation(IMPORT_CHUNK, input);
}

/** Marks the club's imports as complete, which rebuilds its standings. */
export function finishImport(api, clubId, updates) {
  return api.executeOperation(FINISH_IMPORT, { clubId, ...updates });
}

/** Each request removes part of the import, so this repeats until the server reports `isDone`. */
export async function undoImport(api, ids) {
  const { isDone } = await api.executeOperation(UNDO_IMPORT, ids);
  if (!isDone) await undoImport(api, ids);
}
