import { getStoredVersion } from '@feltnight/domain/imports';
import { expect, test } from 'vitest';
import {
  createClub,
  createTournament,
  findDocuments,
  generateId,
  readDocument,
} from '../support/fixtures.js';
import { createImportFixture } from '../support/imports.js';
import { sendCommand } from '../support/tournaments.js';

// The import lists the organiser and a guest. Of the three who registered, two did not play.
async function createReplacementFixture() {
  const fixture = await createImportFixture();
  const { club, members, buildImported, sendChunk } = fixture;
  const tournament = await createTournament(club, { players: members.slice(0, 3) });
  const readTournament = () => readDocument(`tournaments/${tournament.id}`);

  async function readState() {
    const { replacedVersions, ...fields } = await readTournament();
    const registrations = await findDocuments('registrations', { tournamentId: tournament.id });
    return { fields, registrations };
  }

  function sendReplacement(stored, { winnerId, importId } = {}) {
    const replaces = { tournamentId: stored.id, version: getStoredVersion(stored) };
    const imported = { ...buildImported('2026-05-15', winnerId), replaces };
    return sendChunk([imported], importId && { importId });
  }

  function enterResults() {
    const rankedPlayerIds = members.slice(0, 3).map(({ id }) => id);
    return sendCommand(tournament, members[0], { type: 'enterResults', rankedPlayerIds });
  }
  return { ...fixture, tournament, readTournament, readState, sendReplacement, enterResults };
}

test('a scheduled tournament is finished with the results, and no other is added', async () => {
  const { club, tournament, sendReplacement } = await createReplacementFixture();
  await sendReplacement(tournament);
  expect(await findDocuments('tournaments', { clubId: club.id })).toMatchObject([
    { id: tournament.id, state: 'finished', results: [{ points: 12.5 }, { points: 4 }] },
  ]);
});

test('a registered player whom the results leave out is withdrawn', async () => {
  const { members, tournament, sendReplacement } = await createReplacementFixture();
  await sendReplacement(tournament);
  const registration = await readDocument(`registrations/${tournament.id}_${members[1].id}`);
  expect(registration.status).toBe('withdrawn');
});

test('a repeated replacement changes nothing', async () => {
  const { tournament, readTournament, sendReplacement } = await createReplacementFixture();
  await sendReplacement(tournament);
  const replaced = await readTournament();
  await sendReplacement(tournament);
  expect(await readTournament()).toEqual(replaced);
});

test('results that another organiser entered since the preview are not overwritten', async () => {
  const { tournament, sendReplacement, enterResults } = await createReplacementFixture();
  await enterResults();
  await expect(sendReplacement(tournament)).rejects.toThrow('stale-preview');
});

test("another club's tournament cannot be replaced", async () => {
  const { sendReplacement } = await createReplacementFixture();
  const tournament = await createTournament((await createClub({ memberCount: 1 })).club);
  await expect(sendReplacement(tournament)).rejects.toThrow('not-found');
});

test('undo restores a scheduled tournament with its registrations', async () => {
  const { tournament, readState, sendReplacement, undoImport } = await createReplacementFixture();
  const original = await readState();
  await sendReplacement(tournament);
  await undoImport();
  expect(await readState()).toEqual(original);
});

test('undoing two replacements oldest first restores the results entered in Feltnight', async () => {
  const fixture = await createReplacementFixture();
  const { members, readTournament, readState, sendReplacement, undoImport } = fixture;
  const laterImport = { importId: generateId(), winnerId: members[1].id };
  await fixture.enterResults();
  const original = await readState();
  await sendReplacement(await readTournament());
  await sendReplacement(await readTournament(), laterImport);
  await undoImport();
  await undoImport(laterImport);
  expect(await readState()).toEqual(original);
});
