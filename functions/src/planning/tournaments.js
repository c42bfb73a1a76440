import {
  compareFormValues,
  mergeFormValues,
  RefusalError,
  validateInput,
} from '@feltnight/domain/common';
import {
  applyEditToLaterTournament,
  convertTournamentToForm,
  isTournamentEditable,
  tournamentSchema,
} from '@feltnight/domain/planning';
import { findClubDocument, getClubDocument, getDocument } from '../common/index.js';
import { readLaterTournaments, writeSeries } from './series.js';
import { writeTournaments } from './writeTournaments.js';

function assertEditable(tournament) {
  if (isTournamentEditable(tournament)) return;
  const { id: tournamentId, state } = tournament;
  const cause = state === 'cancelled' ? 'was cancelled' : 'has already started';
  throw new RefusalError('not-editable', `This tournament ${cause}, so it can't be changed.`, {
    tournamentId,
    state,
  });
}

/** Calls `executeChange(context, reference)` in a transaction. See `writeTournaments`. */
async function runPlanningTransaction(database, input, { userId }, executeChange) {
  const club = await getDocument(database.doc(`clubs/${input.clubId}`));
  const reference = database.doc(`tournaments/${input.tournamentId}`);
  return database.runTransaction((transaction) =>
    executeChange({ database, transaction, club, userId }, reference),
  );
}

function readFormValues(tournament, { timeZone }) {
  return validateInput(tournamentSchema, convertTournamentToForm(tournament, timeZone));
}

async function listLaterChanges(context, { input, values, stored }) {
  const storedValues = readFormValues(stored, context.club);
  const formHistory = input.formHistory ?? { openedValues: storedValues, submittedValues: [] };
  const edit = {
    edited: { values, seriesNumber: stored.seriesNumber },
    editedNames: compareFormValues(tournamentSchema, { values: input, storedValues, formHistory })
      .editedNames,
    previousDate: storedValues.date,
  };
  return (await readLaterTournaments(context, stored)).map((later) => {
    const laterValues = applyEditToLaterTournament(
      { values: readFormValues(later, context.club), seriesNumber: later.seriesNumber },
      edit,
    );
    return {
      id: later.id,
      stored: later,
      values: validateInput(tournamentSchema, laterValues),
      shouldUpdateLevels: input.shouldUpdateLevels,
    };
  });
}

async function writeEdit(context, submission) {
  const { input, values, stored } = submission;
  const { tournamentId: id, shouldUpdateLevels, includesLater } = input;
  const laterChanges = stored && includesLater ? await listLaterChanges(context, submission) : [];
  const changes = [{ id, stored, values, shouldUpdateLevels }, ...laterChanges];
  await writeTournaments(context, changes, input);
}

function isFirstSubmit({ formHistory }) {
  return formHistory?.openedValues === null && formHistory.submittedValues.length === 0;
}

/**
 * Creates or updates a tournament, and returns its `{ state }`. A scheduled one stays scheduled,
 * whatever `shouldPublish`. Only the form of a new tournament sends a `recurrence`.
 */
export function saveTournament({ database }, input, caller) {
  return runPlanningTransaction(database, input, caller, async (context, reference) => {
    const { club, transaction } = context;
    const stored = await findClubDocument(reference, club.id, transaction);
    // A first submit that arrives after a later one must not replace it.
    if (stored && isFirstSubmit(input)) return { state: stored.state };
    if (stored) assertEditable(stored);
    const storedValues = stored && {
      ...convertTournamentToForm(stored, club.timeZone),
      // A series stores its titles with numbers, which the form's own title does not have.
      ...(input.recurrence && { title: input.title }),
    };
    const values = mergeFormValues(tournamentSchema, {
      input,
      storedValues,
      subject: 'tournament',
    });
    const writeSubmission = input.recurrence ? writeSeries : writeEdit;
    await writeSubmission(context, { input, values, stored });
    return { state: input.shouldPublish ? 'scheduled' : (stored?.state ?? 'draft') };
  });
}

async function listAffectedDrafts(context, tournament, { includesLater }) {
  const laterTournaments = includesLater ? await readLaterTournaments(context, tournament) : [];
  return [tournament, ...laterTournaments].filter(({ state }) => state === 'draft');
}

export function publishTournament({ database }, input, caller) {
  return runPlanningTransaction(database, input, caller, async (context, reference) => {
    const tournament = await getClubDocument(reference, input.clubId, context.transaction);
    assertEditable(tournament);
    const changes = (await listAffectedDrafts(context, tournament, input)).map((draft) => ({
      id: draft.id,
      stored: draft,
      values: readFormValues(draft, context.club),
    }));
    await writeTournaments(context, changes, { shouldPublish: true });
  });
}

export function deleteDraftTournament({ database }, input, caller) {
  return runPlanningTransaction(database, input, caller, async (context, reference) => {
    const tournament = await findClubDocument(reference, input.clubId, context.transaction);
    if (!tournament) return;
    if (tournament.state !== 'draft') {
      throw new RefusalError('not-a-draft', 'Only a draft can be deleted.', {
        tournamentId: tournament.id,
        state: tournament.state,
      });
    }
    for (const { id } of await listAffectedDrafts(context, tournament, input)) {
      context.transaction.delete(database.doc(`tournaments/${id}`));
    }
  });
}
