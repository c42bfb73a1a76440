import { convertTournamentToForm, tournamentSchema } from '@feltnight/domain/planning';
import { buildTournament } from '@feltnight/domain/testing/builders.js';
import { describe, expect, test } from 'vitest';
import { notifyOfTournamentChange } from '../../functions/src/notifications/index.js';
import { updateProfile } from '../support/chat.js';
import { findDocuments, generateId } from '../support/fixtures.js';
import { waitForNews } from '../support/news.js';
import { createPlanningClub } from '../support/planning.js';
import { services } from '../support/stack.js';

const WEEKLY = { frequency: 'weekly', tournamentCount: 3 };

/** Submits the form of a new weekly series of three, which starts on 19 March 2038. */
async function createSeries(overrides) {
  const fixture = await createPlanningClub();
  const { club, structure, runOperation } = fixture;
  const values = tournamentSchema.cast({
    ...convertTournamentToForm(buildTournament(), club.timeZone),
    title: 'Cup',
    date: '2038-03-19',
    structureId: structure.id,
  });
  const firstInput = {
    ...values,
    tournamentId: generateId(),
    recurrence: WEEKLY,
    shouldPublish: true,
    formHistory: { openedValues: null, submittedValues: [] },
    ...overrides,
  };
  await runOperation('saveTournament', firstInput);

  async function listTournaments() {
    const tournaments = await findDocuments('tournaments', { clubId: club.id });
    return tournaments.sort((first, second) => first.startsAt - second.startsAt);
  }
  return {
    ...fixture,
    firstInput,
    listTournaments,
    tournaments: await listTournaments(),
    listField: async (name) => (await listTournaments()).map((tournament) => tournament[name]),
    resubmitForm: (changes) =>
      runOperation('saveTournament', {
        ...firstInput,
        formHistory: { openedValues: null, submittedValues: [values] },
        ...changes,
      }),
  };
}

describe('a new series', () => {
  test("has numbered nights at the club's time across daylight saving", async () => {
    expect((await createSeries()).tournaments).toMatchObject([
      { title: 'Cup, night 1', state: 'scheduled', startsAt: Date.UTC(2038, 2, 19, 19, 30) },
      { title: 'Cup, night 2', state: 'scheduled', startsAt: Date.UTC(2038, 2, 26, 19, 30) },
      { title: 'Cup, night 3', state: 'scheduled', startsAt: Date.UTC(2038, 3, 2, 18, 30) },
    ]);
  });

  test('is announced once', async () => {
    const { club, members, tournaments, runOperation, listTournaments } = await createSeries({
      shouldPublish: false,
    });
    await updateProfile(members[1], { pushTokens: ['phone'] });
    await runOperation('publishTournament', {
      tournamentId: tournaments[0].id,
      includesLater: true,
    });
    for (const after of await listTournaments())
      await notifyOfTournamentChange(services, { after });
    await waitForNews(club, 'publication');
    expect(await findDocuments('pushMessages', { 'data.clubId': club.id })).toMatchObject([
      { title: '3 new tournaments, starting with Cup, night 1' },
    ]);
  });
});

describe('a form submitted again after a lost response', () => {
  test('stores the corrected title on every night', async () => {
    const { resubmitForm, listField } = await createSeries();
    await resubmitForm({ title: 'Shield' });
    expect(await listField('title')).toEqual([1, 2, 3].map((number) => `Shield, night ${number}`));
  });

  test('adds no night when nothing changed', async () => {
    const { resubmitForm, listField } = await createSeries();
    await resubmitForm();
    expect(await listField('title')).toEqual([1, 2, 3].map((number) => `Cup, night ${number}`));
  });

  test('removes the nights that the form no longer has', async () => {
    const { resubmitForm, listField } = await createSeries();
    await resubmitForm({ recurrence: { frequency: 'none' } });
    expect(await listField('title')).toEqual(['Cup']);
  });

  test('reports that a draft had already been published', async () => {
    const { resubmitForm } = await createSeries();
    expect(await resubmitForm({ shouldPublish: false })).toEqual({ state: 'scheduled' });
  });

  test('is not undone by the first submit arriving late', async () => {
    const { resubmitForm, runOperation, firstInput, listTournaments } = await createSeries();
    await resubmitForm({ recurrence: { ...WEEKLY, tournamentCount: 2 } });
    await runOperation('saveTournament', firstInput);
    expect(await listTournaments()).toHaveLength(2);
  });
});

describe('an edit', () => {
  test('changes one night by default', async () => {
    const { tournaments, openForm, listField } = await createSeries();
    await openForm(tournaments[1]).submit({ capacity: 12 });
    expect(await listField('capacity')).toEqual([24, 12, 24]);
  });

  test('can change all later nights', async () => {
    const { tournaments, openForm, listField } = await createSeries();
    await openForm(tournaments[1]).submit({ capacity: 12, includesLater: true });
    expect(await listField('capacity')).toEqual([24, 12, 12]);
  });

  test("keeps a later night's own value of another field", async () => {
    const { tournaments, openForm, listField } = await createSeries();
    await openForm(tournaments[2]).submit({ pointsMultiplier: 2 });
    await openForm(tournaments[0]).submit({ capacity: 12, includesLater: true });
    expect(await listField('pointsMultiplier')).toEqual([1, 1, 2]);
  });

  test('moves later nights once when it is submitted twice', async () => {
    const { tournaments, openForm, listField } = await createSeries();
    const form = openForm(tournaments[1]);
    await form.submit({ date: '2038-03-27', includesLater: true });
    await form.submit({ date: '2038-03-27', includesLater: true });
    expect((await listField('startsAt'))[2]).toBe(Date.UTC(2038, 3, 3, 18, 30));
  });
});

test('cancels a night and all later ones, also when the request is repeated', async () => {
  const { tournaments, runOperation, listField } = await createSeries();
  const input = { tournamentId: tournaments[1].id, commandId: generateId() };
  await runOperation('cancelTournamentSeries', input);
  await runOperation('cancelTournamentSeries', input);
  expect(await listField('state')).toEqual(['scheduled', 'cancelled', 'cancelled']);
});

test('deletes a draft and all later ones', async () => {
  const { tournaments, runOperation, listField } = await createSeries({ shouldPublish: false });
  await runOperation('deleteDraftTournament', {
    tournamentId: tournaments[1].id,
    includesLater: true,
  });
  expect(await listField('title')).toEqual(['Cup, night 1']);
});
