import {
  findClubDocument,
  getMembershipReference,
  incrementResultsRevision,
  listDocuments,
  queryClub,
} from '../common/index.js';

// Each of these returns `{ reference, fields }`, or null when its document is gone.
async function planLeagueUpdate(
  database,
  { clubId, leagueId, endDate, pointsSystem },
  transaction,
) {
  const fields = pointsSystem ? { pointsSystem } : {};
  if (!leagueId) return { reference: database.doc(`clubs/${clubId}`), fields };
  const reference = database.doc(`leagues/${leagueId}`);
  const league = await findClubDocument(reference, clubId, transaction);
  if (!league) return null;
  const isExtended = league.importId && endDate > league.endDate;
  // The rebuild closes the league again if its new end has passed too.
  return { reference, fields: isExtended ? { ...fields, endDate, closedAt: null } : fields };
}

async function planAliasUpdate(database, { clubId, playerId, aliasKeys }, transaction) {
  const snapshots = await transaction.getAll(
    getMembershipReference(database, clubId, playerId),
    database.doc(`guests/${playerId}`),
  );
  const snapshot = snapshots.find((candidate) => candidate.get('clubId') === clubId);
  return snapshot ? { reference: snapshot.ref, fields: { aliasKeys } } : null;
}

/**
 * Stores the import's changes to leagues and remembered names, and rebuilds the standings once for
 * the whole import, and for any earlier one that was interrupted.
 */
export async function finishImport({ database }, { clubId, leagueUpdates, aliasUpdates }) {
  const incompleteQuery = queryClub(database, 'imports', clubId).where('isComplete', '==', false);
  await database.runTransaction(async (transaction) => {
    const planUpdates = (planUpdate, updates) =>
      updates.map((update) => planUpdate(database, { ...update, clubId }, transaction));
    const [imports, ...updates] = await Promise.all([
      listDocuments(incompleteQuery, transaction),
      ...planUpdates(planLeagueUpdate, leagueUpdates),
      ...planUpdates(planAliasUpdate, aliasUpdates),
    ]);
    imports.forEach(({ id }) =>
      transaction.update(database.doc(`imports/${id}`), { isComplete: true }),
    );
    updates
      .filter((update) => update && Object.keys(update.fields).length > 0)
      .forEach(({ reference, fields }) => transaction.update(reference, fields));
    incrementResultsRevision(database, clubId, transaction);
  });
}
