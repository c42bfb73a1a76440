import { RefusalError } from '@feltnight/domain/common';
import {
  convertFormToTournament,
  isLeagueSelectable,
  keepsOwnLevels,
} from '@feltnight/domain/planning';
import { isSeated } from '@feltnight/domain/seating';
import { convertToStoredFields, findClubDocument } from '../common/index.js';
import { readRoster, writeRoster } from '../registration/index.js';

const INITIAL_FIELDS = {
  state: 'draft',
  currentLevel: 0,
  levelStartedAt: null,
  pausedRemainingSec: null,
  waitingList: [],
};

/** Returns a Map from each distinct id of `ids` to the club's document, or to null. */
async function mapClubDocuments({ database, club, transaction }, collectionName, ids) {
  const readEntry = async (id) => [
    id,
    await findClubDocument(database.doc(`${collectionName}/${id}`), club.id, transaction),
  ];
  return new Map(await Promise.all([...new Set(ids)].filter(Boolean).map(readEntry)));
}

function assertLeagueSelectable({ stored, values: { leagueId } }, leaguesById) {
  if (!leagueId) return;
  const league = leaguesById.get(leagueId);
  if (!league) {
    throw new RefusalError('not-found', 'That league was deleted. Choose another.', { leagueId });
  }
  if (isLeagueSelectable(league, stored)) return;
  const userMessage = `${league.name} is closed. Choose another league, or reopen it first.`;
  throw new RefusalError('league-closed', userMessage, { leagueId });
}

function selectLevels({ stored, values: { structureId }, shouldUpdateLevels }, structuresById) {
  const structure = structuresById.get(structureId);
  if (structure && !keepsOwnLevels(stored, { structureId, shouldUpdateLevels }))
    return structure.levels;
  if (stored?.structureId === structureId) return stored.levels;
  throw new RefusalError('not-found', 'That blind structure was deleted. Choose another.', {
    structureId,
  });
}

function hasNewTableSize({ stored, values }) {
  return (
    values.seatsPerTable !== stored.seatsPerTable ||
    values.finalTableSeatCount !== (stored.finalTableSeatCount ?? null)
  );
}

function readAffectedRoster({ database, transaction }, change) {
  const { stored, values } = change;
  if (stored?.state !== 'scheduled') return null;
  const isAffected = values.capacity !== stored.capacity || hasNewTableSize(change);
  return isAffected ? readRoster(database, stored, transaction) : null;
}

/** A new table size invalidates seats that were drawn before the start. */
function writeAffectedRoster({ database, transaction }, change, roster) {
  const { registrations } = writeRoster(database, roster, change.values, transaction);
  if (!hasNewTableSize(change)) return;
  for (const { id } of registrations.filter(isSeated)) {
    transaction.update(database.doc(`registrations/${id}`), { tableNo: null, seatNo: null });
  }
}

/**
 * Returns the fields that publish `change`. Of the tournaments published together, the first is
 * announced for all. The announcement skips `publishedBy`.
 */
function buildPublishedFields(change, publishedChanges, userId) {
  if (!publishedChanges.includes(change)) return {};
  const announcedTournamentCount = change === publishedChanges[0] ? publishedChanges.length : 0;
  return { state: 'scheduled', publishedBy: userId, announcedTournamentCount };
}

/**
 * Stores each of `changes`: `{ id, stored, values, extraFields, shouldUpdateLevels }`, where
 * `stored` is null for a new tournament and `values` have passed `tournamentSchema`. `context` is
 * `{ database, transaction, club, userId }`. It reads first, so call it before any other write.
 */
export async function writeTournaments(context, changes, { shouldPublish }) {
  const { database, transaction, club, userId } = context;
  const listValues = (name) => changes.map(({ values }) => values[name]);
  const [leaguesById, structuresById, rosters] = await Promise.all([
    mapClubDocuments(context, 'leagues', listValues('leagueId')),
    mapClubDocuments(context, 'blindStructures', listValues('structureId')),
    Promise.all(changes.map((change) => readAffectedRoster(context, change))),
  ]);
  const publishedChanges = changes.filter(
    ({ stored }) => shouldPublish && stored?.state !== 'scheduled',
  );

  changes.forEach((change, index) => {
    assertLeagueSelectable(change, leaguesById);
    if (rosters[index]) writeAffectedRoster(context, change, rosters[index]);
    const reference = database.doc(`tournaments/${change.id}`);
    const fields = convertToStoredFields({
      ...convertFormToTournament(change.values, club.timeZone),
      ...change.extraFields,
      ...buildPublishedFields(change, publishedChanges, userId),
      clubId: club.id,
      levels: selectLevels(change, structuresById),
    });
    if (change.stored) transaction.update(reference, fields);
    else transaction.create(reference, { ...INITIAL_FIELDS, ...fields, createdAt: new Date() });
  });
}
