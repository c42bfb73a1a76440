import { createRange } from '@feltnight/domain/common';
import { buildScoredTournament } from '@feltnight/domain/testing/buildResults.js';
import { createPagedList } from '@feltnight/state/testing/createPagedList.js';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../../testing/renderApp.js';

function renderHistory(finishedTournaments) {
  return renderApp({ path: 'clubs/club-1/history', queries: { finishedTournaments } });
}

test("lists each tournament's winner and the user's position", async () => {
  await renderHistory([buildScoredTournament([2, 3, 1])]);
  const name = /^Friday Deepstack, .* 3 players, won by Priya, you finished 3rd$/;
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('names both winners of a tied import', async () => {
  const tournament = buildScoredTournament([2, 3]);
  const results = tournament.results.map((result) => ({ ...result, finishPosition: 1 }));
  await renderHistory([{ ...tournament, results }]);
  expect(await screen.findByText('Priya & Tom · 2 players')).toBeOnTheScreen();
});

test('requests the next page at the end of the list', async () => {
  const tournaments = createRange(30).map((index) =>
    buildScoredTournament([1, 2], { weekIndex: -index }),
  );
  const readPage = jest.fn(createPagedList(tournaments));
  await renderHistory(readPage);
  fireEvent(await screen.findByText('2027'), 'endReached');
  const { startsAt, id } = tournaments[19];
  expect(readPage).toHaveBeenCalledWith(expect.objectContaining({ after: [startsAt, id] }));
});

test('explains an empty history', async () => {
  await renderHistory([]);
  expect(await screen.findByText('No history yet')).toBeOnTheScreen();
});
