import { START_MS } from '@feltnight/domain/testing/builders.js';
import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../../testing/pressButton.js';
import { renderApp } from '../../../../testing/renderApp.js';

test("the club's menu opens its rules", async () => {
  const rules = [{ title: 'Snacks', text: 'The last winner brings them.' }];
  await renderApp({
    path: 'clubs/club-1',
    queries: { houseRules: { rules, updatedAt: START_MS } },
  });
  await pressButton('Club menu');
  await pressButton('House rules');
  expect(await screen.findByText('The last winner brings them.')).toBeOnTheScreen();
});

test('says who can write them when there are none', async () => {
  await renderApp({ path: 'clubs/club-1/rules', queries: { houseRules: null } });
  expect(await screen.findByText('No house rules yet')).toBeOnTheScreen();
});

test('leads to Chat when there are none', async () => {
  await renderApp({ path: 'clubs/club-1/rules', queries: { houseRules: null } });
  await pressButton('Ask in Chat');
  expect(await screen.findByRole('tab', { name: 'Chat' })).toBeSelected();
});
