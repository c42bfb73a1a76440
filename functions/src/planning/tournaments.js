import { RefusalError } from '@feltnight/domain/common';
import { convertFormToTournament, isTournamentEditable } from '@feltnight/domain/planning';
import { isSeated } from '@feltnight/domain/seating';
import {
  convertToStoredFields,
  findClubDocument,
  getClubDocument,
  getDocument,
} from '../common/index.js';
import { readRoster, writeRoster } from '../registration/index.js';

const INITIAL_FIELDS = {
  state: 'draft',
  currentLevel: 0,
  levelStartedAt: null,
  pausedRemainingSec: null,
  waitingList: [],
};

// The notification of a new tournament skips `publishedBy`.
function buildPublishedFields(userId) {
  return { state: 'scheduled', publishedBy: userId };
}

function assertEditable(tournament) {
  if (isTournamentEditable(tournament)) return;
  const { id: tournamentId, state } = tournament;
  const cause = state === 'cancelled' ? 'was cancelled' : 'has already started';
  throw new RefusalError('not-editable', `This tournament ${cause}, so it can't be changed.`, {
    tournamentId,
    state,
  });
}

/** Returns the structure's levels, or the copy in `storedTournament` if it has been deleted. */
async function readLevels(database, { clubId, structureId }, storedTournament, transaction) {
  const reference = database.doc(`blindStructures/${structureId}`);
  const structure = await findClubDocument(reference, clubId, transaction);
  if (structure) return structure.levels;
  if (storedTournament?.structureId === structureId) return storedTournament.levels;
  throw new RefusalError('not-found', 'That blind structure was deleted. Choose another.', {
    structureId,
  });
}

async function assertLeagueExists(database, { clubId, leagueId }, transaction) {
  if (await findClubDocument(database.doc(`leagues/${leagueId}`), clubId, transaction)) return;
  throw new RefusalError('not-found', 'That league was deleted. Choose another.', { leagueId });
}

function clearSeats(database, registrations, transaction) {
  for (const { id } of registrations.filter(isSeated)) {
    transaction.update(database.doc(`registrations/${id}`), { tableNo: null, seatNo: null });
  }
}

/** A new `seatsPerTable` invalidates seats that were drawn before the start. */
async function updateRoster(database, storedTournament, { capacity, seatsPerTable }, transaction) {
  const roster = await readRoster(database, storedTournament, transaction);
  const { registrations } = writeRoster(database, roster, { capacity }, transaction);
  if (seatsPerTable !== storedTournament.seatsPerTable) {
    clearSeats(database, registrations, transaction);
  }
}

/** Creates or updates a tournament. A scheduled one stays scheduled, whatever `shouldPublish`. */
export async function saveTournament({ database }, input, { userId }) {
  const { tournamentId, shouldPublish, ...values } = input;
  const reference = database.doc(`tournaments/${tournamentId}`);
  const club = await getDocument(database.doc(`clubs/${values.clubId}`));

  await database.runTransaction(async (transaction) => {
    const stored = await findClubDocument(reference, club.id, transaction);
    if (stored) assertEditable(stored);
    if (values.leagueId) await assertLeagueExists(database, values, transaction);
    const isScheduled = stored?.state === 'scheduled';
    const fields = convertToStoredFields({
      ...convertFormToTournament(values, club.timeZone),
      levels: await readLevels(database, values, stored, transaction),
      ...(shouldPublish && !isScheduled && buildPublishedFields(userId)),
    });

    if (isScheduled) await updateRoster(database, stored, values, transaction);
    if (stored) transaction.update(reference, fields);
    else transaction.create(reference, { ...INITIAL_FIELDS, ...fields, createdAt: new Date() });
  });
}

export async function publishTournament({ database }, { clubId, tournamentId }, { userId }) {
  const reference = database.doc(`tournaments/${tournamentId}`);
  await database.runTransaction(async (transaction) => {
    const tournament = await getClubDocument(reference, clubId, transaction);
    assertEditable(tournament);
    if (tournament.state === 'scheduled') return;
    const levels = await readLevels(database, tournament, tournament, transaction);
    transaction.update(reference, { ...buildPublishedFields(userId), levels });
  });
}

export async function deleteDraftTournament({ database }, { clubId, tournamentId }) {
  const reference = database.doc(`tournaments/${tournamentId}`);
  await database.runTransaction(async (transaction) => {
    const tournament = await findClubDocument(reference, clubId, transaction);
    if (!tournament) return;
    if (tournament.state !== 'draft') {
      throw new RefusalError('not-a-draft', 'Only a draft can be deleted.', {
        tournamentId,
        state: tournament.state,
      });
    }
    transaction.delete(reference);
  });
}
