// One request of an import stores up to 500 results, and one read may return years of them.
const BULK_REQUEST = { timeoutMs: 60_000 };

// Firestore's highest query limit.
const MAX_TOURNAMENT_COUNT = 10_000;

export function fetchFinishedTournaments(api, clubId) {
  return api.fetchQuery(
    'finishedTournaments',
    { clubId, maxCount: MAX_TOURNAMENT_COUNT },
    BULK_REQUEST,
  );
}

/** Returns what a file is matched against: `{ finishedTournaments, leagues, clubPlayers }`. */
export async function fetchClubRecords(api, clubId) {
  const [finishedTournaments, leagues, memberships, guests] = await Promise.all([
    fetchFinishedTournaments(api, clubId),
    ...['leagues', 'activeMemberships', 'guests'].map((name) => api.fetchQuery(name, { clubId })),
  ]);
  const clubPlayers = [
    ...memberships.map(({ userId, displayName }) => ({
      playerId: userId,
      displayName,
      isGuest: false,
    })),
    ...guests.map(({ id, displayName, importKey }) => ({
      playerId: id,
      displayName,
      importKey,
      isGuest: true,
    })),
  ];
  return { finishedTournaments, leagues, clubPlayers };
}

export function storeImportChunk(api, input) {
  return api.executeClubOperation('importChunk', input, BULK_REQUEST);
}

/** Marks the club's imports as complete, which rebuilds its standings. */
export function finishImport(api, clubId) {
  return api.executeClubOperation('finishImport', { clubId }, BULK_REQUEST);
}

/** Each request removes part of the import, so this repeats until the server reports `isDone`. */
export async function undoImport(api, ids) {
  const { isDone } = await api.executeClubOperation('undoImport', ids, BULK_REQUEST);
  if (!isDone) await undoImport(api, ids);
}
