import { indexLevels } from '../src/clock/index.js';
import { buildMembershipId } from '../src/common/index.js';
import { buildRegistration } from '../src/tournament/index.js';

export const START_MS = Date.UTC(2027, 0, 15, 19, 30);

export const PLAYER_NAMES = (
  'Maya Priya Tom Ines Jonas Dev Noor Sam Ben Elena Chloe Lukas ' +
  'Oskar Yara Alex Zoë José Hana Marcus Freya Kofi Ravi Tess Will'
).split(' ');

export function buildLevel(overrides) {
  return {
    durationMin: 20,
    smallBlind: 25,
    bigBlind: 50,
    ante: 0,
    isBreak: false,
    note: '',
    ...overrides,
  };
}

export function buildBreak(overrides) {
  return buildLevel({ durationMin: 10, smallBlind: 0, bigBlind: 0, isBreak: true, ...overrides });
}

/** Returns levels of 20 min, 20 min, a 10 min break, 15 min and 15 min. */
export function buildLevels() {
  return indexLevels([
    buildLevel(),
    buildLevel({ smallBlind: 50, bigBlind: 100, ante: 100 }),
    buildBreak({ note: 'Colour up the 25s' }),
    buildLevel({ durationMin: 15, smallBlind: 100, bigBlind: 200, ante: 200 }),
    buildLevel({ durationMin: 15, smallBlind: 200, bigBlind: 400, ante: 400 }),
  ]);
}

export function buildClub(overrides) {
  return {
    id: 'club-1',
    name: 'Riverside Poker Club',
    town: 'Bristol',
    lat: 51.45,
    lng: -2.6,
    geohash: 'gcnhtm5mhc',
    visibility: 'private',
    joinCode: 'RVR234',
    currency: 'GBP',
    timeZone: 'Europe/London',
    pointsSystem: { type: 'table', table: [10, 7, 5], participationPoints: 1 },
    memberCount: 1,
    resultsRevision: 0,
    isArchived: false,
    createdAt: START_MS,
    ...overrides,
  };
}

export function buildProfile(overrides) {
  return {
    id: 'player-1',
    displayName: 'Maya',
    email: 'maya@example.com',
    createdAt: START_MS,
    pushTokens: [],
    notifyTournaments: true,
    notifyMessages: true,
    blockedUserIds: [],
    chatReadAt: {},
    ...overrides,
  };
}

export function buildMembership({ clubId = 'club-1', userId = 'player-1', ...overrides } = {}) {
  return {
    id: buildMembershipId(clubId, userId),
    clubId,
    userId,
    clubName: 'Riverside Poker Club',
    displayName: 'Maya',
    role: 'player',
    status: 'active',
    joinedAt: START_MS,
    ...overrides,
  };
}

export function buildTournament(overrides) {
  return {
    id: 'tournament-1',
    clubId: 'club-1',
    leagueId: null,
    title: 'Friday Deepstack',
    startsAt: START_MS,
    venueNote: "Tom's place, ring the top bell",
    capacity: 24,
    seatsPerTable: 9,
    buyInAmount: 2000,
    currency: 'GBP',
    startingStack: 10_000,
    rebuyStack: 10_000,
    structureId: 'structure-1',
    levels: buildLevels(),
    state: 'scheduled',
    currentLevel: 0,
    levelStartedAt: null,
    pausedRemainingSec: null,
    waitingList: [],
    createdAt: START_MS,
    ...overrides,
  };
}

export function getPlayerName(index) {
  const name = PLAYER_NAMES[index % PLAYER_NAMES.length];
  const repeatCount = Math.floor(index / PLAYER_NAMES.length);
  return repeatCount === 0 ? name : `${name} ${repeatCount + 1}`;
}

/** Returns `count` registrations for `player-1` (Maya), `player-2` (Priya) and so on. */
export function buildRegistrations(count, tournament = buildTournament()) {
  return Array.from({ length: count }, (_, index) => {
    const playerId = `player-${index + 1}`;
    const player = { playerId, userId: playerId, displayName: getPlayerName(index) };
    return { ...buildRegistration(tournament, player, START_MS), slotIndex: index };
  });
}
