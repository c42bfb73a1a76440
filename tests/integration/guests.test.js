import { ADD_GUESTS, DELETE_GUEST, LINK_GUEST, MERGE_GUESTS } from '@feltnight/api/operations';
import { matchImportedPlayers, parseResultsCsv } from '@feltnight/domain/imports';
import { expect, test } from 'vitest';
import {
  createTournament,
  findDocuments,
  generateId,
  readDocument,
  storeDocument,
} from '../support/fixtures.js';
import { createImportFixture } from '../support/imports.js';
import { sendCommand } from '../support/tournaments.js';

// `guest` is Gus, who has one imported result, and `unusedGuest` is Angus, who has none.
async function createGuestFixture() {
  const fixture = await createImportFixture();
  const { club, api, buildImported, sendChunk } = fixture;
  const runOperation = (operation, input) =>
    api.executeOperation(operation, { clubId: club.id, ...input });
  const unusedGuest = { id: generateId(), displayName: 'Angus' };
  await sendChunk([buildImported('2026-05-15')]);
  await runOperation(ADD_GUESTS, { guests: [unusedGuest] });

  async function listGuestNames() {
    const guests = await findDocuments('guests', { clubId: club.id });
    return guests.map(({ displayName }) => displayName).sort();
  }
  return { ...fixture, unusedGuest, runOperation, listGuestNames };
}

function findMatchOfGus(clubPlayer) {
  const { tournaments } = parseResultsCsv('Date,1st,2nd\n2026-05-22,Gus,Zed');
  return matchImportedPlayers(tournaments, [clubPlayer])[0].matchId;
}

test('a repeated list of guests adds nobody twice', async () => {
  const { unusedGuest, runOperation, listGuestNames } = await createGuestFixture();
  await runOperation(ADD_GUESTS, {
    guests: [unusedGuest, { id: generateId(), displayName: 'Ines' }],
  });
  expect(await listGuestNames()).toEqual(['Angus', 'Gus', 'Ines']);
});

test("a guest cannot take a user's id", async () => {
  const { members, runOperation } = await createGuestFixture();
  const guests = [{ id: members[1].id, displayName: 'Ines' }];
  await expect(runOperation(ADD_GUESTS, { guests })).rejects.toThrow('invalid-input');
});

test("a merge moves the guest's results", async () => {
  const { guest, unusedGuest, runOperation, readStandings } = await createGuestFixture();
  await runOperation(MERGE_GUESTS, { guestId: guest.id, targetGuestId: unusedGuest.id });
  await expect.poll(readStandings).toEqual(['Maya 12.5', 'Angus 4']);
});

test('a repeated merge leaves the one guest', async () => {
  const { guest, unusedGuest, runOperation, listGuestNames } = await createGuestFixture();
  const input = { guestId: guest.id, targetGuestId: unusedGuest.id };
  await runOperation(MERGE_GUESTS, input);
  await runOperation(MERGE_GUESTS, input);
  expect(await listGuestNames()).toEqual(['Angus']);
});

test('two guests who played in one tournament are not merged', async () => {
  const { guest, unusedGuest, buildImported, sendChunk, runOperation } = await createGuestFixture();
  await sendChunk([buildImported('2026-05-22', unusedGuest.id)]);
  const input = { guestId: guest.id, targetGuestId: unusedGuest.id };
  await expect(runOperation(MERGE_GUESTS, input)).rejects.toThrow('shared-tournament');
});

test("a guest is not merged into another club's", async () => {
  const { guest, runOperation } = await createGuestFixture();
  const otherClubGuest = await storeDocument('guests', { id: generateId(), clubId: generateId() });
  const input = { guestId: guest.id, targetGuestId: otherClubGuest.id };
  await expect(runOperation(MERGE_GUESTS, input)).rejects.toThrow('not-found');
});

test('a guest who is receiving results is not deleted', async () => {
  const { club, unusedGuest, runOperation } = await createGuestFixture();
  await storeDocument('guests', { id: generateId(), clubId: club.id, successorId: unusedGuest.id });
  const deletion = runOperation(DELETE_GUEST, { guestId: unusedGuest.id });
  await expect(deletion).rejects.toThrow('merge-in-progress');
});

test("the next import matches a merged guest's name", async () => {
  const { guest, unusedGuest, runOperation } = await createGuestFixture();
  await runOperation(MERGE_GUESTS, { guestId: guest.id, targetGuestId: unusedGuest.id });
  const target = await readDocument(`guests/${unusedGuest.id}`);
  expect(findMatchOfGus({ ...target, playerId: unusedGuest.id })).toBe(unusedGuest.id);
});

test("the next import matches a linked guest's name", async () => {
  const { club, members, guest, runOperation } = await createGuestFixture();
  const memberId = members[1].id;
  await runOperation(LINK_GUEST, { guestId: guest.id, memberId });
  const membership = await readDocument(`memberships/${club.id}_${memberId}`);
  expect(findMatchOfGus({ ...membership, playerId: memberId })).toBe(memberId);
});

test('a guest who only registered for a cancelled tournament is deleted', async () => {
  const { club, organiser, unusedGuest, runOperation, listGuestNames } = await createGuestFixture();
  const tournament = await createTournament(club, { players: [unusedGuest] });
  await sendCommand(tournament, organiser, { type: 'cancelTournament' });
  await runOperation(DELETE_GUEST, { guestId: unusedGuest.id });
  expect(await listGuestNames()).toEqual(['Gus']);
});

test('a guest with results is not deleted', async () => {
  const { guest, runOperation } = await createGuestFixture();
  await expect(runOperation(DELETE_GUEST, { guestId: guest.id })).rejects.toThrow('guest-in-use');
});

test('a registered guest is not deleted', async () => {
  const { club, unusedGuest, runOperation } = await createGuestFixture();
  await createTournament(club, { players: [unusedGuest] });
  const deletion = runOperation(DELETE_GUEST, { guestId: unusedGuest.id });
  await expect(deletion).rejects.toThrow('guest-in-use');
});
