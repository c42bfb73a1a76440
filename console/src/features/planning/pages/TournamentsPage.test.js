import { createRange } from '@feltnight/domain/common';
import { buildRegistrations, buildTournament } from '@feltnight/domain/testing/builders.js';
import { buildPlayedTournament } from '@feltnight/domain/testing/buildPlayedTournament.js';
import { createPagedList } from '@feltnight/state/testing/createPagedList.js';
import { screen } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { expect, test } from 'vitest';
import { renderConsole } from '../../../../testing/renderConsole.jsx';

function renderList(queries, search = '') {
  return renderConsole({
    path: `/clubs/club-1/tournaments${search}`,
    queries: { openTournaments: [], draftTournaments: [], ...queries },
  });
}

test('groups live, upcoming and draft tournaments', async () => {
  await renderList({
    openTournaments: [buildTournament(), buildTournament({ id: 'live', state: 'paused' })],
    draftTournaments: [buildTournament({ id: 'draft', state: 'draft' })],
  });
  const headings = await screen.findAllByRole('heading', { level: 2 });
  expect(headings.map(({ textContent }) => textContent)).toEqual([
    'Live now',
    'Upcoming',
    'Drafts',
  ]);
});

test('shows the registered count of an upcoming tournament', async () => {
  await renderList({ openTournaments: [buildTournament()], registrations: buildRegistrations(7) });
  expect(await screen.findByText(/7\/24 registered/)).toBeVisible();
});

test('offers to plan a tournament when there is none', async () => {
  await renderList();
  expect(await screen.findByText('Plan a tournament')).toBeVisible();
});

test('loads older finished tournaments on request', async () => {
  const history = createRange(21, 1).map((number) =>
    buildPlayedTournament({ id: `night-${number}`, title: `Night ${number}` }),
  );
  const finishedTournaments = createPagedList(history);
  await renderList({ finishedTournaments }, '?view=finished');
  await userEvent.click(await screen.findByText('Show older'));
  expect(await screen.findByText('Night 21')).toBeVisible();
});
