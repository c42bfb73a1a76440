import { expect, test } from 'vitest';
import { notifyOfSeatMoves } from '../../functions/src/notifications/index.js';
import { updateProfile } from '../support/chat.js';
import { createClub, createTournament, findDocuments, readDocument } from '../support/fixtures.js';
import { services } from '../support/stack.js';
import { sendCommand } from '../support/tournaments.js';

/** Creates a tournament of Maya, Priya and Tom, whose push tokens are their names. */
async function createScenario({ isStarted = true } = {}) {
  const { club, members: players, organiser } = await createClub({ memberCount: 3 });
  await Promise.all(
    players.map((player) => updateProfile(player, { pushTokens: [player.displayName] })),
  );
  const tournament = await createTournament(club, { players });
  if (isStarted) {
    const checkedInPlayerIds = players.map(({ id }) => id);
    await sendCommand(tournament, organiser, { type: 'startTournament', checkedInPlayerIds });
  }

  // Calling the handler as well as the emulator's trigger tells the test when the fan-out is over.
  async function runCommand(command) {
    const commandId = await sendCommand(tournament, organiser, command);
    await notifyOfSeatMoves(services, await readDocument(`tournamentEvents/${commandId}`));
  }
  return {
    runCommand,
    moveTom: (tableNo) =>
      runCommand({ type: 'movePlayers', moves: [{ playerId: players[2].id, tableNo, seatNo: 4 }] }),
    async listNotices() {
      const path = `clubs/${club.id}/tournaments/${tournament.id}/clock`;
      const pushMessages = await findDocuments('pushMessages', { 'data.path': path });
      return pushMessages.map(({ token, title }) => `${token}: ${title}`).sort();
    },
  };
}

test('tells only the moved player', async () => {
  const { moveTom, listNotices } = await createScenario();
  await moveTom(2);
  expect(await listNotices()).toEqual(["Tom: You've been moved to table 2, seat 4"]);
});

test('tells a player who is moved back to an earlier seat', async () => {
  const { moveTom, listNotices } = await createScenario();
  for (const tableNo of [2, 3, 2]) await moveTom(tableNo);
  expect(await listNotices()).toHaveLength(3);
});

test('tells everyone of a redraw', async () => {
  const { runCommand, listNotices } = await createScenario();
  await runCommand({ type: 'drawSeats' });
  expect(await listNotices()).toHaveLength(3);
});

test('tells nobody of a draw before the start', async () => {
  const { runCommand, listNotices } = await createScenario({ isStarted: false });
  await runCommand({ type: 'drawSeats' });
  expect(await listNotices()).toEqual([]);
});
