import { describe, expect, test } from 'vitest';
import { notifyOfTournamentChange } from '../../functions/src/notifications/index.js';
import { updateProfile } from '../support/chat.js';
import { createTournament, findDocuments, readDocument } from '../support/fixtures.js';
import { waitForNews } from '../support/news.js';
import { createPlanningClub } from '../support/planning.js';
import {
  buildWaitingList,
  createPlayerClient,
  listRegisteredNames,
  readSlotAssignments,
} from '../support/registration.js';
import { services } from '../support/stack.js';
import { readTournament } from '../support/tournaments.js';

/** Maya is registered. Priya, Tom and Ines are silent unless `buildOverrides(members)` differs. */
async function createOpenTournament(buildOverrides = () => ({})) {
  const { club, members, runOperation } = await createPlanningClub({ memberCount: 4 });
  const [maya, priya, tom, ines] = members;
  const tournament = await createTournament(club, { players: [maya], ...buildOverrides(members) });
  return {
    club,
    members,
    tournament,
    priya,
    tom,
    ines,
    runOperation: (operation, input, user) =>
      runOperation(operation, { tournamentId: tournament.id, ...input }, user),
    readStatus: async (user) =>
      (await readDocument(`registrations/${tournament.id}_${user.id}`))?.status,
  };
}

describe("Can't make it", () => {
  test('is stored without taking a seat', async () => {
    const { tournament, priya, runOperation, readStatus } = await createOpenTournament();
    await runOperation('declineTournament', {}, priya);
    expect(await readStatus(priya)).toBe('withdrawn');
    expect(Object.values((await readSlotAssignments(tournament)).bySlots)).toHaveLength(1);
  });

  test('still lets the member register from the phone', async () => {
    const { tournament, priya, runOperation, readStatus } = await createOpenTournament();
    await runOperation('declineTournament', {}, priya);
    await (await createPlayerClient(priya)).register(tournament);
    expect(await readStatus(priya)).toBe('registered');
  });

  test('is also the answer of a member who leaves the waiting list', async () => {
    const { tom, runOperation, readStatus } = await createOpenTournament((members) => ({
      capacity: 2,
      players: members.slice(0, 2),
      waitingList: buildWaitingList([members[2]]),
    }));
    await runOperation('leaveWaitingList', {}, tom);
    expect(await readStatus(tom)).toBe('withdrawn');
  });
});

describe('a player who was promoted meanwhile', () => {
  const seatPriya = (members) => ({ players: members.slice(0, 2) });

  test('is not withdrawn from a dialog about the waiting list', async () => {
    const { priya, runOperation } = await createOpenTournament(seatPriya);
    await expect(
      runOperation('withdrawPlayer', { playerId: priya.id, isWaiting: true }),
    ).rejects.toMatchObject({ code: 'already-promoted' });
  });

  test('keeps the seat on leaving the waiting list', async () => {
    const { priya, runOperation } = await createOpenTournament(seatPriya);
    expect(await runOperation('leaveWaitingList', {}, priya)).toEqual({ isRegistered: true });
  });
});

describe('registering several players', () => {
  test('seats them all, also when the request is repeated', async () => {
    const { tournament, priya, tom, runOperation } = await createOpenTournament(() => ({
      capacity: 3,
    }));
    await runOperation('registerPlayers', { playerIds: [priya.id, tom.id] });
    await runOperation('registerPlayers', { playerIds: [priya.id, tom.id] });
    expect(await listRegisteredNames(tournament)).toEqual(['Maya', 'Priya', 'Tom']);
  });

  test('seats nobody when they do not all fit', async () => {
    const { tournament, priya, tom, runOperation } = await createOpenTournament(() => ({
      capacity: 2,
    }));
    await expect(
      runOperation('registerPlayers', { playerIds: [priya.id, tom.id] }),
    ).rejects.toMatchObject({ userMessage: 'Only 1 seat left, so nobody was registered.' });
    expect(await listRegisteredNames(tournament)).toEqual(['Maya']);
  });
});

describe('a reminder', () => {
  test('reaches each silent member once, also when the trigger repeats', async () => {
    const { club, members, tournament, priya, runOperation } = await createOpenTournament();
    await Promise.all(
      members.map((user) => updateProfile(user, { pushTokens: [user.displayName] })),
    );
    await runOperation('declineTournament', {}, priya);
    await runOperation('remindSilentMembers');
    const change = { before: tournament, after: await readTournament(tournament) };
    await notifyOfTournamentChange(services, change);
    await notifyOfTournamentChange(services, change);
    await waitForNews(club, 'answerReminder');
    const pushMessages = await findDocuments('pushMessages', {
      notificationId: `answer-reminder-${tournament.id}`,
    });
    expect(pushMessages.map(({ token }) => token).sort()).toEqual(['Ines', 'Tom']);
  });

  test('from a second organiser changes nothing', async () => {
    const { tournament, runOperation } = await createOpenTournament(() => ({ remindedAt: 1000 }));
    await runOperation('remindSilentMembers');
    expect((await readTournament(tournament)).remindedAt).toBe(1000);
  });

  test('is refused once registration has closed', async () => {
    const { runOperation } = await createOpenTournament(() => ({ startsAt: Date.now() - 1000 }));
    await expect(runOperation('remindSilentMembers')).rejects.toMatchObject({
      code: 'registration-closed',
    });
  });
});
