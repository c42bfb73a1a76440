import { CANCELLED_TOURNAMENTS_QUERY } from '@feltnight/api/queries';
import { createRange } from '@feltnight/domain/common';
import { expect, test } from 'vitest';
import { createClient } from '../support/clients.js';
import { createClub, createTournament } from '../support/fixtures.js';

test('a cursor splits tournaments that start at the same time without a gap or a repeat', async () => {
  const { club, organiser } = await createClub();
  const fields = { state: 'cancelled', startsAt: Date.UTC(2026, 0, 2) };
  await Promise.all(createRange(4).map(() => createTournament(club, fields)));
  const api = await createClient(organiser);
  const fetchPage = (page) =>
    api.fetchQuery(CANCELLED_TOURNAMENTS_QUERY, { clubId: club.id, ...page });
  const tournaments = await fetchPage({ maxCount: 4 });

  const cursor = [tournaments[1].startsAt, tournaments[1].id];
  const pages = [
    await fetchPage({ through: cursor }),
    await fetchPage({ after: cursor, maxCount: 4 }),
  ];

  expect(pages).toEqual([tournaments.slice(0, 2), tournaments.slice(2)]);
});
