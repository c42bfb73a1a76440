import { buildClubValues, clubSchema, generateJoinCode } from '@feltnight/domain/clubs';
import { createRandomGenerator } from '@feltnight/domain/common';
import { STRUCTURE_PRESETS } from '@feltnight/domain/structures';
import { buildClub } from '@feltnight/domain/testing/builders.js';
import { describe, expect, test } from 'vitest';
import { findUnusedJoinCode } from '../../functions/src/clubs/joinCodes.js';
import { createApplicant, executeOperationAs, readMembership } from '../support/clubs.js';
import {
  createClub,
  createUser,
  findDocuments,
  generateId,
  readDocument,
  storeDocument,
} from '../support/fixtures.js';
import { database } from '../support/stack.js';

async function createClubAs(user, overrides) {
  const input = { ...buildClub(), clubId: generateId(), ...overrides };
  await executeOperationAs(user, 'createClub', input);
  return readDocument(`clubs/${input.clubId}`);
}

async function updateClubAs(user, club, changes) {
  await executeOperationAs(user, 'updateClub', { ...club, clubId: club.id, ...changes });
  return readDocument(`clubs/${club.id}`);
}

describe('createClub', () => {
  test('makes the creator an active organiser', async () => {
    const user = await createUser();
    const club = await createClubAs(user);
    expect(await readMembership(club, user)).toMatchObject({
      status: 'active',
      role: 'organiser',
      displayName: 'Maya',
      clubName: club.name,
    });
  });

  test('stores rounded coordinates and their geohash', async () => {
    const club = await createClubAs(await createUser(), { lat: 51.454_513, lng: -2.604 });
    expect(club).toMatchObject({ lat: 51.45, lng: -2.6, geohash: expect.stringMatching(/^gcnh/) });
  });

  test('registers the join code', async () => {
    const club = await createClubAs(await createUser());
    expect(await readDocument(`joinCodes/${club.joinCode}`)).toMatchObject({ clubId: club.id });
  });

  test('stores the preset blind structures once, even when repeated', async () => {
    const user = await createUser();
    const club = await createClubAs(user);
    await createClubAs(user, { clubId: club.id });
    const structures = await findDocuments('blindStructures', { clubId: club.id });
    expect(structures.map(({ name }) => name).sort()).toEqual(
      STRUCTURE_PRESETS.map(({ name }) => name).sort(),
    );
  });

  test("ignores the server's own fields in the input", async () => {
    const club = await createClubAs(await createUser(), { isArchived: true, memberCount: 99 });
    expect(club).toMatchObject({ isArchived: false, memberCount: 1 });
  });

  test("refuses another club's id", async () => {
    const { club } = await createClub({ memberCount: 1 });
    await expect(createClubAs(await createUser(), { clubId: club.id })).rejects.toMatchObject({
      code: 'club-exists',
    });
  });

  test('refuses invalid settings with the reason', async () => {
    await expect(createClubAs(await createUser(), { lat: 91 })).rejects.toMatchObject({
      userMessage: 'Latitude must be from -90 to 90.',
    });
  });
});

describe('updateClub', () => {
  test('copies a new name to active and pending memberships', async () => {
    const { club, organiser } = await createClub({ memberCount: 1 });
    await createApplicant(club);
    await updateClubAs(organiser, club, { name: 'Harbour Aces' });
    const memberships = await findDocuments('memberships', { clubId: club.id });
    expect(memberships.map(({ clubName }) => clubName)).toEqual(['Harbour Aces', 'Harbour Aces']);
  });

  async function renameAfterRemoval() {
    const { club, organiser, members } = await createClub();
    const input = { clubId: club.id, memberId: members[1].id };
    await executeOperationAs(organiser, 'removeMember', input);
    await updateClubAs(organiser, club, { name: 'Harbour Aces' });
    return { club, organiser, member: members[1], input };
  }

  test('hides a new name from a removed member', async () => {
    const { club, member } = await renameAfterRemoval();
    expect((await readMembership(club, member)).clubName).toBe(club.name);
  });

  test('a reinstated member gets the new name', async () => {
    const { club, organiser, member, input } = await renameAfterRemoval();
    await executeOperationAs(organiser, 'reinstateMember', input);
    expect((await readMembership(club, member)).clubName).toBe('Harbour Aces');
  });

  test('moves the geohash with the position', async () => {
    const { club, organiser } = await createClub({ memberCount: 1 });
    const { geohash } = await updateClubAs(organiser, club, { lat: 55.95, lng: -3.2 });
    expect(geohash).toMatch(/^gcvw/);
  });

  test('replaces the join code when the club becomes private', async () => {
    const { club, organiser } = await createClub({ memberCount: 1, visibility: 'public' });
    const { joinCode } = await updateClubAs(organiser, club, { visibility: 'private' });
    expect(joinCode).not.toBe(club.joinCode);
  });

  test('keeps the join code of a club that stays private', async () => {
    const { club, organiser } = await createClub({ memberCount: 1 });
    const { joinCode } = await updateClubAs(organiser, club, { currency: 'EUR' });
    expect(joinCode).toBe(club.joinCode);
  });

  test('refuses an empty points table', async () => {
    const { club, organiser } = await createClub({ memberCount: 1 });
    const pointsSystem = { ...club.pointsSystem, table: [] };
    await expect(updateClubAs(organiser, club, { pointsSystem })).rejects.toMatchObject({
      code: 'invalid-input',
    });
  });
});

describe('join codes', () => {
  const lookUpCode = (user, joinCode) => executeOperationAs(user, 'lookUpJoinCode', { joinCode });

  test('a look-up ignores case and reveals only the name and visibility', async () => {
    const { club } = await createClub({ memberCount: 1 });
    expect(await lookUpCode(await createUser(), club.joinCode.toLowerCase())).toEqual({
      id: club.id,
      name: club.name,
      visibility: 'private',
    });
  });

  test('an archived club is not found', async () => {
    const { club, organiser } = await createClub({ memberCount: 1, isArchived: true });
    await expect(lookUpCode(organiser, club.joinCode)).rejects.toMatchObject({ code: 'not-found' });
  });

  test('the 21st look-up in an hour is refused', async () => {
    const { club, organiser } = await createClub({ memberCount: 1 });
    for (let count = 0; count < 20; count += 1) await lookUpCode(organiser, club.joinCode);
    await expect(lookUpCode(organiser, club.joinCode)).rejects.toMatchObject({
      userMessage: 'You can try 20 codes an hour. Try again later.',
    });
  });

  test('rotation leaves the club with only its new code', async () => {
    const { club, organiser } = await createClub({ memberCount: 1 });
    const { joinCode } = await executeOperationAs(organiser, 'rotateJoinCode', { clubId: club.id });
    expect(joinCode).not.toBe(club.joinCode);
    expect(await findDocuments('joinCodes', { clubId: club.id })).toEqual([
      { id: joinCode, clubId: club.id },
    ]);
  });

  test('a code in use is not generated again', async () => {
    const seed = generateId();
    const usedCode = generateJoinCode(createRandomGenerator(seed));
    await storeDocument('joinCodes', { id: usedCode, clubId: generateId() });
    const joinCode = await findUnusedJoinCode(database, null, createRandomGenerator(seed));
    expect(joinCode).not.toBe(usedCode);
  });
});

describe('a repeated or stale form', () => {
  test('a corrected resubmit after a lost response replaces the first one', async () => {
    const user = await createUser();
    const firstValues = {
      ...buildClubValues(buildClub()),
      name: 'Frday Club',
      visibility: 'public',
    };
    const { id: clubId } = await createClubAs(user, firstValues);
    const formHistory = { openedValues: null, submittedValues: [firstValues] };
    const correction = { name: 'Friday Club', visibility: 'private' };
    const club = await createClubAs(user, { clubId, ...correction, formHistory });
    expect(club).toMatchObject(correction);
    expect(await readMembership(club, user)).toMatchObject({ clubName: 'Friday Club' });
  });

  async function saveStaleForm(changes) {
    const { club, organiser } = await createClub({ memberCount: 1, visibility: 'public' });
    const formHistory = { openedValues: clubSchema.cast(buildClubValues(club)) };
    await updateClubAs(organiser, club, { name: 'New name', visibility: 'private' });
    return updateClubAs(organiser, club, { ...changes, formHistory });
  }

  test("a stale settings form keeps another organiser's changes to other fields", async () => {
    expect(await saveStaleForm({ currency: 'EUR' })).toMatchObject({
      name: 'New name',
      visibility: 'private',
      currency: 'EUR',
    });
  });

  test('a stale settings form is refused when it changes the same field', async () => {
    await expect(saveStaleForm({ name: 'Third name' })).rejects.toMatchObject({
      code: 'stale-form',
    });
  });
});

test('making a club public approves its pending requests', async () => {
  const { club, organiser } = await createClub({ memberCount: 1, visibility: 'private' });
  const applicant = await createApplicant(club);
  await updateClubAs(organiser, club, { visibility: 'public' });
  expect(await readMembership(club, applicant)).toMatchObject({ status: 'active', role: 'player' });
});

test("refuses a user's eleventh club in a day", async () => {
  const user = await createUser();
  for (let clubCount = 0; clubCount < 10; clubCount += 1) await createClubAs(user);
  await expect(createClubAs(user)).rejects.toMatchObject({
    userMessage: 'You can create 10 clubs a day. Try again tomorrow.',
  });
});

describe('saveHouseRules', () => {
  const buildRules = (text) => [{ title: 'Phones', text }];

  test('stores the trimmed rules', async () => {
    const { club, organiser } = await createClub({ memberCount: 1 });
    const input = { clubId: club.id, rules: buildRules(' Not in a hand. ') };
    await executeOperationAs(organiser, 'saveHouseRules', input);
    expect((await readDocument(`houseRules/${club.id}`)).rules).toEqual(
      buildRules('Not in a hand.'),
    );
  });

  test('does not overwrite rules that the form has not seen', async () => {
    const { club, organiser } = await createClub({ memberCount: 1 });
    const saveRules = (text) =>
      executeOperationAs(organiser, 'saveHouseRules', {
        clubId: club.id,
        rules: buildRules(text),
        formHistory: { openedValues: { rules: [] } },
      });
    await saveRules('First');
    await expect(saveRules('Second')).rejects.toMatchObject({ code: 'stale-form' });
  });
});
