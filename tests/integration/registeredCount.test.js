import { OPEN_TOURNAMENTS_QUERY, REGISTERED_COUNT_QUERY } from '@feltnight/api/queries';
import { DAY_MS } from '@feltnight/domain/common';
import { expect, onTestFinished, test } from 'vitest';
import { createClient } from '../support/clients.js';
import { createTournament } from '../support/fixtures.js';
import { createPlanningClub } from '../support/planning.js';
import { createPlayerClient } from '../support/registration.js';

/** Maya and Priya are registered, and Tom's phone listens to the count. */
async function subscribeToCount() {
  const { club, members, runOperation } = await createPlanningClub({ memberCount: 4 });
  const tournament = await createTournament(club, { players: members.slice(0, 2) });
  const api = await createClient(members[2]);
  let count;
  const params = { clubId: club.id, tournamentId: tournament.id };
  onTestFinished(
    api.subscribeToQuery(REGISTERED_COUNT_QUERY, params, {
      onData: (data) => (count = data?.count ?? count),
      onError: (error) => (count = error),
    }),
  );
  await expect.poll(() => count).toBe(2);
  return { tournament, members, runOperation, getCount: () => count };
}

test("the count follows another member's registration", async () => {
  const { tournament, members, getCount } = await subscribeToCount();
  await (await createPlayerClient(members[3])).register(tournament);
  await expect.poll(getCount).toBe(3);
});

test("the count follows another member's withdrawal", async () => {
  const { tournament, members, getCount } = await subscribeToCount();
  await (await createPlayerClient(members[1])).unregister(tournament);
  await expect.poll(getCount).toBe(1);
});

test("the count follows an organiser's withdrawal of a player", async () => {
  const { tournament, members, runOperation, getCount } = await subscribeToCount();
  await runOperation('withdrawPlayer', { tournamentId: tournament.id, playerId: members[1].id });
  await expect.poll(getCount).toBe(1);
});

test.each([
  ['live', ['Paused']],
  ['upcoming', ['Tonight', 'Tomorrow']],
  ['overdue', ['Yesterday']],
])('a member reads the %s group of open tournaments', async (group, expectedTitles) => {
  const { club, members } = await createPlanningClub();
  const offsetsByTitle = { Yesterday: -1, Tonight: -0.1, Tomorrow: 1, Later: 2 };
  for (const [title, dayCount] of Object.entries(offsetsByTitle)) {
    await createTournament(club, { title, startsAt: Date.now() + dayCount * DAY_MS });
  }
  await createTournament(club, { title: 'Paused', state: 'paused', startsAt: 0 });
  const api = await createClient(members[1]);
  const params = { clubId: club.id, group, maxCount: 2 };
  const tournaments = await api.fetchQuery(OPEN_TOURNAMENTS_QUERY, params);
  expect(tournaments.map(({ title }) => title)).toEqual(expectedTitles);
});
