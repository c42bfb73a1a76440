import { RefusalError, validateInput } from '@feltnight/domain/common';
import {
  buildSeriesTournamentId,
  isTournamentEditable,
  listLaterTournaments,
  listOccurrences,
  tournamentSchema,
} from '@feltnight/domain/planning';
import {
  getClubDocument,
  listDocuments,
  queryClub,
  queryRegistrations,
  querySeriesTournaments,
} from '../common/index.js';
import { executeCommand } from '../tournaments/executeCommand.js';
import { writeTournaments } from './writeTournaments.js';

function listSeriesTournaments({ database, transaction }, tournament) {
  if (!tournament.seriesId) return [];
  return listDocuments(querySeriesTournaments(database, tournament), transaction);
}

/** Returns the drafts and scheduled tournaments that follow `tournament` in its series. */
export async function readLaterTournaments(context, tournament) {
  return listLaterTournaments(await listSeriesTournaments(context, tournament), tournament);
}

async function assertNoRegistrations({ database, transaction }, { id: tournamentId, title }) {
  const { empty } = await transaction.get(queryRegistrations(database, tournamentId).limit(1));
  if (empty) return;
  throw new RefusalError(
    'series-in-use',
    `${title} is already published, and players have answered. Cancel it from its own page.`,
    { tournamentId },
  );
}

/**
 * Stores the occurrences of a new tournament's `values`. `stored` is the first of them when an
 * earlier submit of the same form succeeded; its series then becomes the one now in the form.
 */
export async function writeSeries(context, { input, values, stored }) {
  const { database, transaction, club } = context;
  const { tournamentId, recurrence } = input;
  const isSeries = recurrence.frequency !== 'none';
  const [leagues, seriesTournaments] = await Promise.all([
    isSeries ? listDocuments(queryClub(database, 'leagues', club.id), transaction) : [],
    stored ? listSeriesTournaments(context, stored) : [],
  ]);
  const storedById = new Map(seriesTournaments.map((tournament) => [tournament.id, tournament]));
  storedById.set(tournamentId, stored);

  const changes = listOccurrences(values, recurrence, leagues)
    .filter(({ isSkipped }) => !isSkipped)
    .map(({ seriesNumber, ...occurrence }) => {
      const id = buildSeriesTournamentId(tournamentId, seriesNumber);
      return {
        id,
        stored: storedById.get(id) ?? null,
        values: validateInput(tournamentSchema, { ...values, ...occurrence }),
        extraFields: isSeries ? { seriesId: tournamentId, seriesNumber } : { seriesId: null },
      };
    })
    .filter((change) => !change.stored || isTournamentEditable(change.stored));
  const surplusTournaments = listLaterTournaments(seriesTournaments, {
    seriesNumber: recurrence.tournamentCount,
  });
  await Promise.all(surplusTournaments.map((surplus) => assertNoRegistrations(context, surplus)));

  const shouldPublish = input.shouldPublish || stored?.state === 'scheduled';
  await writeTournaments(context, changes, { shouldPublish });
  surplusTournaments.forEach(({ id }) => transaction.delete(database.doc(`tournaments/${id}`)));
}

/** Cancels a tournament and the later ones of its series. Repeat the call after a failure. */
export async function cancelTournamentSeries(services, input, caller) {
  const { database } = services;
  const reference = database.doc(`tournaments/${input.tournamentId}`);
  const tournament = await getClubDocument(reference, input.clubId);
  const tournaments = [tournament, ...(await readLaterTournaments({ database }, tournament))];
  for (const { id, state, seriesNumber = 1 } of tournaments) {
    if (state === 'cancelled') continue;
    const commandId = buildSeriesTournamentId(input.commandId, seriesNumber);
    const data = { tournamentId: id, commandId, command: { type: 'cancelTournament' } };
    await executeCommand(services, { ...caller, data });
  }
}
