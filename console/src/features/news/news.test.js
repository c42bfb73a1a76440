import { buildCalendarEntry, buildCalendarPath } from '@feltnight/domain/notifications';
import { buildTournament } from '@feltnight/domain/testing/builders.js';
import { screen } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { expect, test } from 'vitest';
import { renderConsole } from '../../../testing/renderConsole.jsx';

async function openUnreachableMembers(members) {
  await renderConsole({
    path: '/clubs/club-1/members',
    api: { executeOperation: async () => members },
  });
  await userEvent.click(await screen.findByText('Who gets no e-mail'));
}

test('names the members who get no e-mail, with the reason', async () => {
  await openUnreachableMembers([{ userId: 'tom', displayName: 'Tom', reason: 'unconfirmed' }]);
  expect(await screen.findByRole('list', { name: 'Members without e-mail' })).toHaveTextContent(
    /Tom.*Address not confirmed/,
  );
});

test('says so when every member gets e-mail', async () => {
  await openUnreachableMembers([]);
  expect(await screen.findByText('Every member gets news by e-mail.')).toBeInTheDocument();
});

test('the calendar page shows the entry of its link without a sign-in', async () => {
  const entry = buildCalendarEntry(buildTournament({ title: 'Q&A #1 + 100%' }), 'Riverside');
  await renderConsole({ path: buildCalendarPath(entry), user: null });
  expect(await screen.findByRole('heading', { name: 'Q&A #1 + 100%' })).toBeInTheDocument();
});

test('the calendar page refuses an incomplete link', async () => {
  await renderConsole({ path: '/calendar#title=Cup', user: null });
  expect(await screen.findByText('This link is incomplete')).toBeInTheDocument();
});
