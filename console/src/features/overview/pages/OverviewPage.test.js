import { createRange, createTimeoutError } from '@feltnight/domain/common';
import { buildSummaryPages } from '@feltnight/domain/overview';
import {
  buildClub,
  buildMembership,
  buildRegistrations,
  buildTournament,
} from '@feltnight/domain/testing/builders.js';
import { buildPlayedTournament } from '@feltnight/domain/testing/buildPlayedTournament.js';
import { fireEvent, screen, within } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { expect, test } from 'vitest';
import { renderConsole } from '../../../../testing/renderConsole.jsx';

const HISTORY = [
  buildPlayedTournament({ id: 'final', title: 'Final', leagueId: 'winter', buyInCounts: [1, 2] }),
  buildPlayedTournament({
    id: 'opener',
    title: 'Opener',
    startsAt: Date.UTC(2026, 5, 1, 18),
    buyInAmount: 500,
    buyInCounts: [1, 1, 1],
  }),
];

async function renderOverview(tournaments, queries) {
  await renderConsole({
    path: '/clubs/club-1',
    queries: {
      openTournaments: [],
      pendingMemberships: [],
      leagues: [{ id: 'winter', name: 'Winter League' }],
      clubSummaryPages: buildSummaryPages(tournaments),
      ...queries,
    },
  });
  await screen.findByText('Requests to join');
}

function readRow(name) {
  const row = within(screen.getByRole('table')).getByText(name).closest('tr');
  return within(row)
    .getAllByRole('cell')
    .map(({ textContent }) => textContent);
}

const getFirstRowHeader = () => within(screen.getByRole('table')).getAllByRole('rowheader')[0];

test('guides a club without results through its first steps', async () => {
  await renderOverview([], { openTournaments: [buildTournament()] });
  expect(screen.getByLabelText('First steps')).toHaveTextContent('1 of 3 done');
});

test('shows the next tournament with its registered count', async () => {
  await renderOverview([], {
    openTournaments: [buildTournament()],
    registrations: buildRegistrations(7),
  });
  expect(screen.getByLabelText('Next tournament')).toHaveTextContent('Registered7/24');
});

test('shows a live tournament in place of the next one', async () => {
  const live = buildTournament({ id: 'live', state: 'paused', pausedRemainingSec: 300 });
  await renderOverview([], { openTournaments: [buildTournament(), live] });
  expect(screen.getByLabelText('Live tournament')).toHaveTextContent('5:00');
  expect(screen.queryByLabelText('Next tournament')).toBeNull();
});

test('links pending requests to the members page', async () => {
  await renderOverview([], { pendingMemberships: [buildMembership({ status: 'pending' })] });
  expect(screen.getByText('Review 1 request').closest('a')).toHaveAttribute(
    'href',
    '/clubs/club-1/members',
  );
});

test('totals the recorded amounts', async () => {
  await renderOverview(HISTORY);
  expect(screen.getByLabelText('Recorded')).toHaveTextContent('£75');
});

test('shows each currency in its own tile', async () => {
  await renderOverview([...HISTORY, buildPlayedTournament({ currency: 'EUR' })]);
  expect(screen.getByLabelText('Recorded GBP')).toHaveTextContent('£75');
  expect(screen.getByLabelText('Recorded EUR')).toHaveTextContent('€40');
});

test('shows no amount to a points-only club', async () => {
  await renderOverview([buildPlayedTournament({ buyInAmount: 0 })]);
  expect(screen.getByLabelText('Buy-in figures')).not.toHaveTextContent(/£|Recorded|Amount/);
});

test.each([
  ['Tournaments', 'Final', ['2', '1', '3', '£60']],
  ['Leagues', 'No league', ['1', '3', '0', '3', '£15']],
  ['Players', 'Priya', ['2', '1', '3', '£45']],
])('breaks the figures down by %s', async (tableName, rowName, expectedCells) => {
  await renderOverview(HISTORY);
  await userEvent.click(within(screen.getByLabelText('Break down by')).getByText(tableName));
  expect(readRow(rowName)).toEqual(expectedCells);
});

test('filters by league', async () => {
  await renderOverview(HISTORY);
  await userEvent.selectOptions(screen.getByLabelText('League'), 'Winter League');
  expect(screen.getByLabelText('Recorded')).toHaveTextContent('£60');
});

test('filters by date', async () => {
  await renderOverview(HISTORY);
  fireEvent.change(screen.getByLabelText('To'), { target: { value: '2026-12-31' } });
  expect(screen.getByLabelText('Recorded')).toHaveTextContent('£15');
});

test('clears a filter that matches nothing', async () => {
  await renderOverview(HISTORY);
  fireEvent.change(screen.getByLabelText('From'), { target: { value: '2030-01-01' } });
  await userEvent.click(screen.getByText('Show all tournaments'));
  expect(screen.getByLabelText('Recorded')).toHaveTextContent('£75');
});

test("filters by the date that a row shows, whatever the club's time zone", async () => {
  const startsAt = new Date(2027, 0, 15, 23, 30).getTime();
  const club = buildClub({ timeZone: 'Pacific/Kiritimati' });
  await renderOverview([buildPlayedTournament({ startsAt })], { club });
  fireEvent.change(screen.getByLabelText('To'), { target: { value: '2027-01-15' } });
  expect(getFirstRowHeader()).toHaveTextContent('15 Jan 2027');
});

test('sorts the breakdown by a column', async () => {
  await renderOverview(HISTORY);
  await userEvent.click(within(screen.getByRole('table')).getByText('Entrants'));
  expect(getFirstRowHeader()).toHaveTextContent('Opener');
});

test('pages a long breakdown', async () => {
  const history = createRange(11, 1).map((number) =>
    buildPlayedTournament({ id: `night-${number}`, title: `Night ${number}` }),
  );
  await renderOverview(history);
  await userEvent.click(screen.getByLabelText('Page 2'));
  expect(getFirstRowHeader()).toHaveTextContent('Night 11');
});

test('offers Retry when the figures do not load', async () => {
  await renderOverview([], { clubSummaryPages: createTimeoutError(10_000) });
  expect(screen.getByText('Retry')).toBeVisible();
});
