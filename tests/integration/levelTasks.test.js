import { getLevelEndTime } from '@feltnight/domain/clock';
import { MINUTE_MS } from '@feltnight/domain/common';
import { expect, test } from 'vitest';
import { advanceLevel } from '../../functions/src/tournaments/levelTasks.js';
import { createClub, createTournament } from '../support/fixtures.js';
import { services } from '../support/stack.js';
import { createRunningTournament, readTournament, sendCommand } from '../support/tournaments.js';

// The trigger fires on updates only, so a tournament created as running has no task, as when
// the functions were down.
async function createUnscheduledTournament(elapsedMin) {
  const { club, organiser } = await createClub({ memberCount: 1 });
  const levelStartedAt = Date.now() - elapsedMin * MINUTE_MS;
  const tournament = await createTournament(club, { state: 'running', levelStartedAt });
  const task = { tournamentId: tournament.id, levelEndsAt: getLevelEndTime(tournament) };
  return { tournament, organiser, task };
}

test('the server advances the level when it ends, with no client open', async () => {
  const { club, members, organiser } = await createClub();
  const tournament = await createRunningTournament(club, {
    organiser,
    players: members,
    elapsedMs: 20 * MINUTE_MS - 2000,
  });
  await expect.poll(async () => (await readTournament(tournament)).currentLevel).toBe(1);
});

test('a task that is two levels late stores the current level and its true start', async () => {
  const { tournament, task } = await createUnscheduledTournament(45);
  await advanceLevel(services, task);
  expect(await readTournament(tournament)).toMatchObject({
    currentLevel: 2,
    levelStartedAt: tournament.levelStartedAt + 40 * MINUTE_MS,
  });
});

test('the levels advance by themselves again after an outage across two changes', async () => {
  // Two seconds are left of the break at index 2.
  const { tournament, task } = await createUnscheduledTournament(50 - 2 / 60);
  await advanceLevel(services, task);
  await expect
    .poll(() => readTournament(tournament))
    .toMatchObject({ currentLevel: 3, levelStartedAt: tournament.levelStartedAt + 50 * MINUTE_MS });
});

test('a pause after an outage across two changes keeps the level that devices show', async () => {
  const { tournament, organiser } = await createUnscheduledTournament(45);
  await sendCommand(tournament, organiser, { type: 'pauseClock' });
  expect(await readTournament(tournament)).toMatchObject({
    currentLevel: 2,
    pausedRemainingSec: expect.closeTo(300, -2),
  });
});

test('a repeated task changes nothing', async () => {
  const { tournament, task } = await createUnscheduledTournament(21);
  await advanceLevel(services, task);
  const advanced = await readTournament(tournament);
  await advanceLevel(services, task);
  expect(await readTournament(tournament)).toEqual(advanced);
});

test('a task from before a pause changes nothing', async () => {
  const { tournament, organiser, task } = await createUnscheduledTournament(21);
  await sendCommand(tournament, organiser, { type: 'pauseClock' });
  const paused = await readTournament(tournament);
  await advanceLevel(services, task);
  expect(await readTournament(tournament)).toEqual(paused);
});

test('an early task asks to run again', async () => {
  const { task } = await createUnscheduledTournament(5);
  expect(await advanceLevel(services, task)).toBe(false);
});
