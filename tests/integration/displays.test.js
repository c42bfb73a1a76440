import {
  CREATE_CLUB,
  PAIR_DISPLAY,
  SAVE_CHIP_SET,
  UNPAIR_DISPLAY,
} from '@feltnight/api/operations';
import { CLUB_QUERY, TOURNAMENT_QUERY } from '@feltnight/api/queries';
import { CHIP_SET_PRESETS } from '@feltnight/domain/chips';
import { createRange, DAY_MS, LIMITS, MINUTE_MS } from '@feltnight/domain/common';
import { buildDisplayId } from '@feltnight/domain/displays';
import { describe, expect, test } from 'vitest';
import { consumeRateLimit, executeOperation } from '../../functions/src/common/index.js';
import { CLUB_OPERATIONS } from '../../functions/src/operations.js';
import { generateEmail, readMagicLinkToken } from '../support/accounts.js';
import { createClient } from '../support/clients.js';
import { executeOperationAs } from '../support/clubs.js';
import {
  createClub,
  createTournament,
  findDocuments,
  generateId,
  readDocument,
  storeDocument,
} from '../support/fixtures.js';
import { database, services } from '../support/stack.js';

const [{ chipSet: CHIP_SET }, { chipSet: OTHER_CHIP_SET }] = CHIP_SET_PRESETS;

async function createScenario(tournamentFields) {
  const { club, organiser } = await createClub({ memberCount: 1 });
  const tournament = await createTournament(club, tournamentFields);
  const tv = await createClient();
  const code = await tv.signInAsDisplay();
  const [display] = await findDocuments('displays', { code });
  const runOperation = ({ name }, input) =>
    executeOperationAs(organiser, name, { clubId: club.id, ...input });
  return {
    club,
    organiser,
    tournament,
    tv,
    display,
    runOperation,
    pairDisplay: (input) =>
      runOperation(PAIR_DISPLAY, { tournamentId: tournament.id, code, ...input }),
    fetchTournament: () => tv.fetchQuery(TOURNAMENT_QUERY, { tournamentId: tournament.id }),
  };
}

async function exhaustRateLimit(key, maxCount) {
  for (let count = 0; count < maxCount; count += 1) {
    await consumeRateLimit(database, { key, maxCount });
  }
}

const DENIED = { code: 'permission-denied' };

describe('a TV', () => {
  test('reads no tournament before it is paired', async () => {
    const { fetchTournament } = await createScenario();
    await expect(fetchTournament()).rejects.toMatchObject(DENIED);
  });

  test('reads its tournament once it is paired', async () => {
    const { tournament, pairDisplay, fetchTournament } = await createScenario();
    await pairDisplay();
    expect(await fetchTournament()).toMatchObject({ id: tournament.id });
  });

  test('cannot read the club', async () => {
    const { club, tv, pairDisplay } = await createScenario();
    await pairDisplay();
    await expect(tv.fetchQuery(CLUB_QUERY, { clubId: club.id })).rejects.toMatchObject(DENIED);
  });

  test('cannot call what any user can', async () => {
    const { tv } = await createScenario();
    await expect(tv.executeOperation(CREATE_CLUB)).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  test('cannot create a profile', async () => {
    const { tv } = await createScenario();
    await expect(tv.createProfile({ displayName: 'Telly' })).rejects.toMatchObject(DENIED);
  });

  test("cannot keep an e-mail address from the address's owner", async () => {
    const { display } = await createScenario();
    const email = generateEmail();
    await services.auth.updateUser(display.id, { email });
    const owner = await createClient();
    await owner.sendMagicLink({ email });
    await owner.redeemMagicLink(await readMagicLinkToken(email));
    expect((await services.auth.getUserByEmail(email)).uid).not.toBe(display.id);
  });

  test('is paired for a day', async () => {
    const { display, pairDisplay } = await createScenario();
    await pairDisplay();
    const { expiresAt } = await readDocument(`displays/${display.id}`);
    expect(Math.abs(expiresAt - Date.now() - DAY_MS)).toBeLessThan(MINUTE_MS);
  });

  test('loses its tournament when it is unpaired', async () => {
    const { display, runOperation, pairDisplay, fetchTournament } = await createScenario();
    await pairDisplay();
    await runOperation(UNPAIR_DISPLAY, { displayId: display.id });
    await expect(fetchTournament()).rejects.toMatchObject(DENIED);
  });

  test('loses its account when it is unpaired', async () => {
    const { display, runOperation, pairDisplay } = await createScenario();
    await pairDisplay();
    await runOperation(UNPAIR_DISPLAY, { displayId: display.id });
    const listUsers = async () => (await services.auth.getUsers([{ uid: display.id }])).users;
    await expect.poll(listUsers).toEqual([]);
  });
});

describe('pairing', () => {
  test('can be repeated after a lost response', async () => {
    const { pairDisplay } = await createScenario();
    await pairDisplay();
    expect(await pairDisplay()).toBeNull();
  });

  test('refuses an expired code', async () => {
    const { display, pairDisplay } = await createScenario();
    await storeDocument('displays', { ...display, expiresAt: Date.now() - 1 });
    await expect(pairDisplay()).rejects.toMatchObject({ code: 'not-found' });
  });

  test('refuses a code that another tournament has used', async () => {
    const { club, pairDisplay } = await createScenario();
    await pairDisplay({ tournamentId: (await createTournament(club)).id });
    await expect(pairDisplay()).rejects.toMatchObject({ code: 'not-found' });
  });

  test("refuses another club's tournament", async () => {
    const { pairDisplay } = await createScenario();
    const { id: tournamentId } = await createTournament({ id: generateId() });
    await expect(pairDisplay({ tournamentId })).rejects.toMatchObject({ code: 'not-found' });
  });

  test('refuses a draft', async () => {
    const { pairDisplay } = await createScenario({ state: 'draft' });
    await expect(pairDisplay()).rejects.toMatchObject({ code: 'wrong-state' });
  });

  test('refuses more TVs than the limit', async () => {
    const { club, tournament, pairDisplay } = await createScenario();
    const fields = { clubId: club.id, tournamentId: tournament.id, expiresAt: Date.now() + DAY_MS };
    await Promise.all(
      createRange(LIMITS.maxDisplayCount).map(() =>
        storeDocument('displays', { ...fields, id: buildDisplayId(generateId()) }),
      ),
    );
    await expect(pairDisplay()).rejects.toMatchObject({ code: 'too-many-displays' });
  });

  test("limits an organiser's attempts", async () => {
    const { organiser, pairDisplay } = await createScenario();
    await exhaustRateLimit(`pairing:${organiser.id}`, LIMITS.maxPairingAttemptsPerHour);
    await expect(pairDisplay()).rejects.toMatchObject({ code: 'rate-limited' });
  });

  test("limits a network's codes", async () => {
    const clientNetwork = generateId();
    await exhaustRateLimit(
      `pairing-code:${clientNetwork}`,
      LIMITS.maxPairingCodesPerNetworkPerHour,
    );
    const request = { clientNetwork, data: { operation: 'requestPairingCode', input: {} } };
    await expect(executeOperation(services, CLUB_OPERATIONS, request)).rejects.toMatchObject({
      code: 'rate-limited',
    });
  });
});

describe('a saved chip set', () => {
  test('reaches a paired TV in ascending order', async () => {
    const { display, runOperation, pairDisplay } = await createScenario();
    await pairDisplay();
    await runOperation(SAVE_CHIP_SET, { chipSet: CHIP_SET.toReversed(), expectedChipSet: [] });
    expect((await readDocument(`displays/${display.id}`)).chipSet).toEqual(CHIP_SET);
  });

  test('is not overwritten by a form that opened earlier', async () => {
    const { runOperation } = await createScenario();
    await runOperation(SAVE_CHIP_SET, { chipSet: CHIP_SET, expectedChipSet: [] });
    await expect(
      runOperation(SAVE_CHIP_SET, { chipSet: OTHER_CHIP_SET, expectedChipSet: [] }),
    ).rejects.toMatchObject({ code: 'outdated' });
  });
});
