import { buildStandingsId } from '@feltnight/domain/common';
import { listRemainingPlayers } from '@feltnight/domain/tournament';
import { beforeEach, describe, expect, test } from 'vitest';
import { restoreReleasedClub } from '../released/restoreReleasedClub.js';
import { executeOperationAs } from '../support/clubs.js';
import { findDocuments, readDocument } from '../support/fixtures.js';
import { listRegisteredNames } from '../support/registration.js';
import { readTournament, sendCommand } from '../support/tournaments.js';

let club, players, tournaments;

beforeEach(async () => {
  ({ club, players, tournaments } = await restoreReleasedClub());
});

function readEntry(tournament, displayName) {
  return readDocument(`registrations/${tournament.id}_${players[displayName].id}`);
}

async function readResults(tournament) {
  const { results } = await readTournament(tournament);
  return results.map(({ displayName, finishPosition, points, buyIns }) => [
    displayName,
    finishPosition,
    points,
    buyIns,
  ]);
}

async function readAllTimePoints() {
  const { rows } = await readDocument(`standings/${buildStandingsId(club.id, null)}`);
  return Object.fromEntries(rows.map(({ displayName, points }) => [displayName, points]));
}

describe('the running tournament', () => {
  const getTournament = () => tournaments['Friday Deepstack'];

  function recordKnockout(displayName, fields) {
    const command = { type: 'recordKnockout', playerId: players[displayName].id };
    return sendCommand(getTournament(), players.Maya, {
      ...command,
      expectedBuyInCount: 1,
      ...fields,
    });
  }

  async function playToEnd() {
    for (const displayName of ['Freya', 'Uncle Rob', 'Maya']) await recordKnockout(displayName);
    await recordKnockout('Priya', { confirmedWinnerId: players.Tom.id });
  }

  async function undoEvent(type, displayName) {
    const events = await findDocuments('tournamentEvents', { tournamentId: getTournament().id });
    const { id, undoCommand } = events.find(
      (event) =>
        event.type === type && JSON.stringify(event.details).includes(players[displayName].id),
    );
    await sendCommand(getTournament(), players.Maya, { ...undoCommand, undoneEventId: id });
  }

  test('plays to its end', async () => {
    await playToEnd();
    expect(await readResults(getTournament())).toEqual([
      ['Tom', 1, 11, 2],
      ['Priya', 2, 8, 1],
      ['Maya', 3, 6, 1],
      ['Uncle Rob', 4, 1, 1],
      ['Freya', 5, 1, 1],
      ['Elena', 6, 1, 1],
      ['Dev', 7, 1, 1],
    ]);
  });

  test('adds its points to the stored and imported results', async () => {
    await playToEnd();
    await expect.poll(readAllTimePoints).toEqual({
      Maya: 20,
      Renée: 19,
      Tom: 19,
      Priya: 19,
      André: 17,
      'Uncle Rob': 2,
      Freya: 1,
      Elena: 1,
      Dev: 1,
    });
  });

  test('undoes a stored knockout', async () => {
    await undoEvent('recordKnockout', 'Dev');
    expect(await readEntry(getTournament(), 'Dev')).toMatchObject({ status: 'playing' });
    expect(await readEntry(getTournament(), 'Elena')).toMatchObject({ finishPosition: 7 });
  });

  test('undoes a stored rebuy, back into its knockout order', async () => {
    await undoEvent('addRebuy', 'Tom');
    expect(await readEntry(getTournament(), 'Tom')).toMatchObject({ finishPosition: 6, buyIns: 1 });
    expect(await readEntry(getTournament(), 'Elena')).toMatchObject({ finishPosition: 5 });
  });

  test('undoes a stored late entry', async () => {
    await undoEvent('addEntrant', 'Uncle Rob');
    expect(await readEntry(getTournament(), 'Dev')).toMatchObject({ finishPosition: 6 });
  });

  test('undoes a stored seat swap', async () => {
    const { tableNo, seatNo } = await readEntry(getTournament(), 'Priya');
    await undoEvent('movePlayers', 'Priya');
    expect(await readEntry(getTournament(), 'Maya')).toMatchObject({ tableNo, seatNo });
  });
});

test('the finished tournament reopens with its last two players', async () => {
  const tournament = tournaments['Opening Night'];
  await sendCommand(tournament, players.Maya, { type: 'reopenTournament' });
  const entries = await findDocuments('registrations', {
    tournamentId: tournament.id,
  });
  expect(listRemainingPlayers(entries).map(({ displayName }) => displayName)).toEqual([
    'Priya',
    'Tom',
  ]);
});

test('the waiting list gives a freed seat to its first player', async () => {
  const tournament = tournaments['Heads-up Special'];
  const input = { clubId: club.id, tournamentId: tournament.id, playerId: players.Tom.id };
  await executeOperationAs(players.Maya, 'withdrawPlayer', input);
  await expect.poll(() => listRegisteredNames(tournament)).toEqual(['Maya', 'Will']);
});

test('the import can be undone', async () => {
  const { importId } = tournaments['Poker night'];
  // Each request removes part of the import.
  await expect
    .poll(() => executeOperationAs(players.Maya, 'undoImport', { clubId: club.id, importId }))
    .toMatchObject({ isDone: true });
  await expect.poll(readAllTimePoints).toEqual({ Priya: 11, Tom: 8, Maya: 6, 'Uncle Rob': 1 });
});
