import { randomUUID } from 'node:crypto';
import { listRegisteredPlayers } from '@feltnight/domain/registration';
import { SUGGESTED_HOUSE_RULES } from '@feltnight/domain/clubs';
import { HOUR_MS, MINUTE_MS } from '@feltnight/domain/common';
import { STRUCTURE_PRESETS } from '@feltnight/domain/structures';
import { buildClub, buildMembership, buildProfile } from '@feltnight/domain/testing/builders.js';
import { geohashForLocation } from 'geofire-common';
import { convertToStoredFields } from '../../functions/src/common/index.js';
import { rebuildClubResults } from '../../functions/src/standings/index.js';
import { executeCommand } from '../../functions/src/tournaments/executeCommand.js';
import { buildDemoTournament, getDateAfterDays } from './buildDemoTournament.js';
import { DEMO_CLUBS, DEMO_USERS } from './demoClubs.js';
import { DEMO_PASSWORD } from './logins.js';

const ELAPSED_MS = 97 * MINUTE_MS;

// The Swedish locale writes dates as YYYY-MM-DD.
const formatDayOffset = (dayOffset) => getDateAfterDays(dayOffset).toLocaleDateString('sv');

/** Returns the club's documents, other than its tournaments, as `[collectionPath, document]`. */
function listClubDocuments({
  club,
  members,
  organiserIds,
  applicants = [],
  leagues = [],
  messages = [],
}) {
  const clubId = club.id;
  const createdAt = getDateAfterDays(-160).getTime();
  const buildMember = ({ id: userId, displayName }, fields) =>
    buildMembership({ clubId, clubName: club.name, userId, displayName, ...fields });
  return [
    [
      'clubs',
      buildClub({
        ...club,
        createdAt,
        memberCount: members.length,
        geohash: geohashForLocation([club.lat, club.lng]),
      }),
    ],
    ['joinCodes', { id: club.joinCode, clubId }],
    [
      'invitations',
      {
        id: randomUUID().replaceAll('-', ''),
        clubId,
        joinCount: 2,
        expiresAt: getDateAfterDays(7).getTime(),
      },
    ],
    [
      'houseRules',
      { id: clubId, clubId, rules: SUGGESTED_HOUSE_RULES.slice(0, 4), updatedAt: createdAt },
    ],
    ...members.map((member, index) => [
      'memberships',
      buildMember(member, {
        role: organiserIds.includes(member.id) ? 'organiser' : 'player',
        joinedAt: createdAt + index * 8 * HOUR_MS,
      }),
    ]),
    ...applicants.map((user) => [
      'memberships',
      buildMember(user, { status: 'pending', joinedAt: Date.now() - 5 * HOUR_MS }),
    ]),
    ...STRUCTURE_PRESETS.map(({ name, levels }, index) => [
      'blindStructures',
      { id: `${clubId}-structure-${index}`, clubId, name, levels },
    ]),
    ...leagues.map(({ firstDayOffset, lastDayOffset, ...league }) => [
      'leagues',
      {
        ...league,
        clubId,
        startDate: formatDayOffset(firstDayOffset),
        endDate: formatDayOffset(lastDayOffset),
      },
    ]),
    ...messages.map(([userId, ageHours, body]) => {
      const { displayName } = members.find(({ id }) => id === userId);
      return [
        'messages',
        {
          id: randomUUID(),
          clubId,
          userId,
          displayName,
          body,
          deleted: false,
          createdAt: Date.now() - ageHours * HOUR_MS,
        },
      ];
    }),
  ];
}

function listTournamentDocuments({ tournament, registrations }) {
  const slots = tournament.state === 'scheduled' ? listRegisteredPlayers(registrations) : [];
  return [
    ['tournaments', tournament],
    ...registrations.map((registration) => ['registrations', registration]),
    ...slots.map(({ slotIndex, clubId, playerId }) => [
      `tournaments/${tournament.id}/slots`,
      { id: slotIndex, clubId, playerId },
    ]),
  ];
}

function writeDocuments(database, documents) {
  const batch = database.batch();
  documents.forEach(([collectionPath, document]) =>
    batch.set(database.doc(`${collectionPath}/${document.id}`), convertToStoredFields(document)),
  );
  return batch.commit();
}

async function playFirstLevels(services, organiserId, { tournament, registrations }) {
  const playerIds = registrations.map(({ playerId }) => playerId);
  const commands = [
    { type: 'startTournament', checkedInPlayerIds: playerIds },
    ...playerIds
      .slice(4, 8)
      .map((playerId) => ({ type: 'addRebuy', playerId, expectedBuyInCount: 1 })),
    { type: 'recordAddOns', playerIds: playerIds.slice(1, 7) },
    ...playerIds.slice(-4).map((playerId, index) => ({
      type: 'recordKnockout',
      playerId,
      eliminatorIds: [playerIds[index % 2]],
    })),
  ];
  for (const command of commands) {
    const data = { tournamentId: tournament.id, commandId: randomUUID(), command };
    await executeCommand(services, { userId: organiserId, data });
  }
  const startedAt = new Date(Date.now() - ELAPSED_MS);
  await services.database
    .doc(`tournaments/${tournament.id}`)
    .update({ startsAt: startedAt, startedAt, levelStartedAt: startedAt });
}

async function seedClub(services, demoClub) {
  const { club, schedule, organiserIds } = demoClub;
  const states = schedule.map((entry, index) => buildDemoTournament(demoClub, entry, index));
  await writeDocuments(services.database, [
    ...listClubDocuments(demoClub),
    ...states.flatMap(listTournamentDocuments),
  ]);
  await rebuildClubResults(services, club.id);
  const runningIndex = schedule.findIndex(({ state }) => state === 'running');
  if (runningIndex !== -1) await playFirstLevels(services, organiserIds[0], states[runningIndex]);
}

/** Loads the demo clubs and the test logins, unless the emulators already hold them. */
export async function seedDemoData(services) {
  const { auth, database } = services;
  if ((await database.doc(`clubs/${DEMO_CLUBS[0].club.id}`).get()).exists) return;
  await Promise.all(
    DEMO_USERS.map(({ id, email }) =>
      auth.createUser({ uid: id, email, password: DEMO_PASSWORD, emailVerified: true }),
    ),
  );
  const createdAt = getDateAfterDays(-160).getTime();
  await writeDocuments(
    database,
    DEMO_USERS.map((user) => ['users', buildProfile({ ...user, createdAt })]),
  );
  for (const demoClub of DEMO_CLUBS) await seedClub(services, demoClub);
}
