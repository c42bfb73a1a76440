import { createTimeoutError, createRandomGenerator, RefusalError } from '@feltnight/domain/common';
import { buildRunningTournament } from '@feltnight/domain/testing/playTournament.js';
import { applyCommand } from '@feltnight/domain/tournament';
import { act, screen, within } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { afterEach, expect, test, vi } from 'vitest';
import { renderConsole } from '../../../../testing/renderConsole.jsx';

const NO_ANSWER = () => new Promise(() => {});

afterEach(() => {
  vi.restoreAllMocks();
});

async function renderControlPage(answerCommand, queries) {
  const nowMs = Date.now();
  const state = buildRunningTournament({ playerCount: 6, startedAt: nowMs, levelStartedAt: nowMs });
  const { api } = await renderConsole({
    path: '/clubs/club-1/tournaments/tournament-1/run',
    queries: { ...state, tournamentEvents: [], guests: [], activeMemberships: [], ...queries },
    api: { executeTournamentCommand: vi.fn(answerCommand) },
  });
  await screen.findByRole('heading', { level: 1 });

  // Delivers the data that the server stores for the last command, without its response.
  function deliverLastCommand() {
    const [{ commandId, command }] = api.executeTournamentCommand.mock.lastCall;
    const context = { nowMs: Date.now(), generateRandomNumber: createRandomGenerator(commandId) };
    const { tournament } = applyCommand(state, command, context);
    act(() => api.setQueryData('tournament', { ...tournament, recentCommandIds: [commandId] }));
  }
  return { api, deliverLastCommand };
}

const clickButton = async (name) => userEvent.click(await screen.findByRole('button', { name }));
const failWith = (error) => () => Promise.reject(error);

function fillStorage() {
  vi.spyOn(Storage.prototype, 'setItem').mockImplementation(() => {
    throw new DOMException('Quota exceeded', 'QuotaExceededError');
  });
}

test('a pause that the server has not answered does not show as done', async () => {
  await renderControlPage(NO_ANSWER);
  await clickButton('Pause');
  expect(screen.queryByRole('button', { name: 'Resume' })).toBeNull();
});

test('a pause that timed out is called unconfirmed', async () => {
  await renderControlPage(failWith(createTimeoutError(10_000)));
  await clickButton('Pause');
  expect(await screen.findByText('Not confirmed yet: Clock paused')).toBeInTheDocument();
});

test("a skip whose response is lost shows as done once the server's data has it", async () => {
  const { deliverLastCommand } = await renderControlPage(failWith(createTimeoutError(10_000)));
  await clickButton(/^Skip/);
  deliverLastCommand();
  expect(screen.getAllByText('50 / 100')).not.toHaveLength(0);
  expect(screen.queryByText(/Not recorded|Not confirmed|Reconnecting/)).toBeNull();
});

test('a knockout that another organiser recorded first is not called a failure', async () => {
  const refusal = new RefusalError('already-out', 'Tom is already out.', { isDuplicate: true });
  await renderControlPage(failWith(refusal));
  await clickButton('Knock out Tom');
  expect(await screen.findByText('Already recorded: Tom is out in 6th')).toBeInTheDocument();
});

test('a rebuy that the server finds past the limit can be recorded anyway', async () => {
  const refusal = new RefusalError('past-limit', 'Rebuys closed after level 1.');
  const { api } = await renderControlPage(failWith(refusal));
  await clickButton('Rebuy for Tom');
  await clickButton('Record it anyway');
  expect(api.executeTournamentCommand.mock.lastCall[0].command).toMatchObject({
    type: 'addRebuy',
    isOverride: true,
  });
});

test('the full log lists the actions that wait', async () => {
  await renderControlPage(NO_ANSWER);
  for (const name of ['Tom', 'Ines', 'Jonas', 'Dev']) await clickButton(`Knock out ${name}`);
  await clickButton('Full log');
  const log = within(await screen.findByRole('dialog', { name: 'Full log' }));
  expect(log.getAllByText('Waiting')).toHaveLength(4);
});

test('a full storage is reported when an action cannot be kept', async () => {
  fillStorage();
  await renderControlPage(NO_ANSWER);
  await clickButton('Knock out Tom');
  expect(screen.getByText("This browser's storage is full")).toBeInTheDocument();
});
