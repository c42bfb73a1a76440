import { screen } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { expect, test, vi } from 'vitest';
import { renderConsole } from '../../../../testing/renderConsole.jsx';

const RULES = [
  { title: 'Snacks', text: 'The last winner brings them.' },
  { title: 'Shoes', text: 'Off at the door.' },
];

/** Clicks `buttonName`, then saves. Returns the request's mock. */
async function saveAfter(buttonName, houseRules) {
  const executeOperation = vi.fn();
  await renderConsole({
    path: '/clubs/club-1/rules',
    api: { executeOperation },
    queries: { houseRules },
  });
  await userEvent.click(await screen.findByRole('button', { name: buttonName }));
  await userEvent.click(screen.getByText('Save rules'));
  return executeOperation;
}

test.each([
  ['Phones', null, ['Phones']],
  ['Move rule 2 up', { rules: RULES }, ['Shoes', 'Snacks']],
  ['Remove rule 1', { rules: RULES }, ['Shoes']],
])('"%s" changes the saved rules', async (buttonName, houseRules, expectedTitles) => {
  const executeOperation = await saveAfter(buttonName, houseRules);
  await screen.findByText('House rules saved.');
  const [, { rules }] = executeOperation.mock.lastCall;
  expect(rules.map(({ title }) => title)).toEqual(expectedTitles);
});

test('refuses an empty rule beside its field', async () => {
  await saveAfter('Add a rule', null);
  expect(await screen.findByText('Heading is required.')).toBeInTheDocument();
});
