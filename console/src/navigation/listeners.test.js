import { buildRunningTournament } from '@feltnight/domain/testing/playTournament.js';
import { act } from '@testing-library/react';
import { expect, test } from 'vitest';
import { renderConsole } from '../../testing/renderConsole.jsx';

const { tournament, registrations } = buildRunningTournament({ playerCount: 4 });
const TOURNAMENT_PATH = `/tournaments/${tournament.id}`;

test.each([
  '',
  '/tournaments',
  TOURNAMENT_PATH,
  `${TOURNAMENT_PATH}/run`,
  `${TOURNAMENT_PATH}/tv`,
  '/standings',
  '/leagues',
  '/structures',
  '/members',
  '/messages',
  '/import',
])('leaving the club page "%s" closes its listeners', async (pagePath) => {
  const queries = { tournament, registrations };
  const { api, router } = await renderConsole({ path: '/privacy', queries });
  const initialQueryNames = api.listOpenQueryNames();
  await act(() => router.navigate(`/clubs/${tournament.clubId}${pagePath}`));
  expect(api.listOpenQueryNames()).not.toEqual(initialQueryNames);

  await act(() => router.navigate('/privacy'));

  expect(api.listOpenQueryNames()).toEqual(initialQueryNames);
});
