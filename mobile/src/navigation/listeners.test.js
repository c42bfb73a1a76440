import { buildRunningTournament } from '@feltnight/domain/testing/playTournament.js';
import { act, screen } from '@testing-library/react-native';
import { renderApp } from '../../testing/renderApp.js';
import { navigationRef } from './navigationRef.js';

const { tournament, registrations } = buildRunningTournament({ playerCount: 4 });
const PARAMS = { clubId: tournament.clubId, tournamentId: tournament.id };

test.each([
  ['Club', { screen: 'Upcoming' }],
  ['Club', { screen: 'Standings' }],
  ['Club', { screen: 'History' }],
  ['Club', { screen: 'Chat' }],
  ['ClubMembers', {}],
  ['Tournament', {}],
  ['LiveClock', {}],
  ['Results', {}],
])('leaving %s %j closes its listeners', async (routeName, routeParams) => {
  const { api } = await renderApp({ path: 'profile', queries: { tournament, registrations } });
  await screen.findByRole('tab', { name: 'Profile', selected: true });
  const initialQueryNames = api.listOpenQueryNames();
  await act(async () => navigationRef.navigate(routeName, { ...PARAMS, ...routeParams }));
  expect(api.listOpenQueryNames()).not.toEqual(initialQueryNames);

  await act(async () => navigationRef.goBack());

  expect(api.listOpenQueryNames()).toEqual(initialQueryNames);
});
