import { CHIP_SET_PRESETS } from '@feltnight/domain/chips';
import { normalizeSearchText } from '@feltnight/domain/common';
import { PLAYER_NAMES } from '@feltnight/domain/testing/builders.js';

export function buildDemoUser(displayName) {
  const id = normalizeSearchText(displayName);
  return { id, displayName, email: `${id}@feltnight.test` };
}

const listUsers = (names) => names.map(buildDemoUser);

export const DEMO_USERS = listUsers([...PLAYER_NAMES, 'Callum', 'Robin']);

const FORMULA_POINTS = { type: 'formula', table: [], participationPoints: 1 };
const PREMIER_POINTS = {
  type: 'custom',
  table: [],
  expression: 'round(10 * sqrt(entrants / position), 1) + [5, 3, 1][position]',
  participationPoints: 1,
  knockoutPoints: 2,
  tieRule: 'split',
};
const TABLE_POINTS = { type: 'table', table: [10, 7, 5, 3, 2], participationPoints: 1 };

/** In `schedule`, `dayOffset` counts from today and `playerCount` is how many take part. */
export const DEMO_CLUBS = [
  {
    club: {
      id: 'riverside',
      name: 'Riverside Poker Club',
      town: 'Bristol',
      lat: 51.45,
      lng: -2.6,
      visibility: 'private',
      joinCode: 'RVR234',
      chipSet: CHIP_SET_PRESETS[0].chipSet,
      pointsSystem: FORMULA_POINTS,
    },
    members: listUsers(PLAYER_NAMES),
    organiserIds: ['tom', 'priya'],
    applicants: listUsers(['Callum']),
    defaults: {
      capacity: 24,
      buyInAmount: 2000,
      venueNote: "Tom's place, ring the top bell",
      presetIndex: 1,
    },
    leagues: [
      {
        id: 'riverside-opening',
        name: 'Opening League',
        firstDayOffset: -150,
        lastDayOffset: -80,
        countedResultCount: 4,
      },
      {
        id: 'riverside-premier',
        name: 'Premier League',
        firstDayOffset: -60,
        lastDayOffset: 40,
        countedResultCount: 8,
        minTournamentCount: 4,
        qualifierCount: 6,
        pointsSystem: PREMIER_POINTS,
      },
    ],
    schedule: [
      ...[-147, -133, -119, -105, -91].map((dayOffset, index) => ({
        title: `Opening League, night ${index + 1}`,
        leagueId: 'riverside-opening',
        state: 'finished',
        playerCount: 13 + index,
        dayOffset,
      })),
      {
        title: "Sam's Birthday Freezeout",
        state: 'finished',
        dayOffset: -70,
        playerCount: 20,
        rebuyStack: 0,
      },
      ...[-56, -42, -35, -21, -14, -7].map((dayOffset, index) => ({
        title: `Premier League, night ${index + 1}`,
        leagueId: 'riverside-premier',
        state: 'finished',
        playerCount: 16 + (index % 3) * 2,
        isKnockoutCreditEnabled: true,
        pointsMultiplier: index === 3 ? 2 : 1,
        dayOffset,
      })),
      {
        title: 'Riverside Deepstack',
        leagueId: 'riverside-premier',
        state: 'running',
        dayOffset: 0,
        rebuyUntilLevel: 6,
        lateEntryUntilLevel: 4,
        addOnLevel: 6,
        addOnStack: 5000,
        addOnAmount: 1000,
        isKnockoutCreditEnabled: true,
        playerCount: 18,
      },
      ...[
        { playerCount: 11, declinedCount: 3 },
        { playerCount: 6, withoutPlayerId: 'maya', pointsMultiplier: 2, finalTableSeatCount: 10 },
        { playerCount: 0 },
      ].map((fields, index) => ({
        title: `Premier League, night ${index + 8}`,
        leagueId: 'riverside-premier',
        state: 'scheduled',
        dayOffset: 7 * (index + 1),
        capacity: 18,
        rebuyUntilLevel: 6,
        seriesId: 'riverside-series',
        seriesNumber: index + 8,
        announcedTournamentCount: index === 0 ? 3 : 0,
        ...fields,
      })),
      {
        title: 'Heads-up Evening',
        state: 'scheduled',
        dayOffset: 12,
        playerCount: 4,
        capacity: 4,
        withoutPlayerId: 'maya',
      },
      {
        title: 'Premier League Final',
        leagueId: 'riverside-premier',
        state: 'draft',
        dayOffset: 35,
        playerCount: 0,
        presetIndex: 2,
        startingStack: 25_000,
      },
    ],
    messages: [
      ['tom', 26, "Cards in the air at the usual time tomorrow. I've borrowed a second table."],
      ['jonas', 25.5, "I'll bring the spare decks."],
      ['priya', 25, 'Can someone give Ines a lift? Her car is in the garage.'],
      ['maya', 24.8, "I can, I'm passing anyway."],
      ['ines', 24.7, "You're a star. I promise not to knock you out."],
      ['dev', 3, 'Running ten minutes late, blind me in.'],
      ['tom', 2, 'Pizza arrives at the first break 🍕'],
    ],
  },
  {
    club: {
      id: 'kitchen-table',
      name: 'Kitchen Table Kings',
      town: 'Bath',
      lat: 51.38,
      lng: -2.36,
      visibility: 'public',
      joinCode: 'KTK789',
      pointsSystem: TABLE_POINTS,
    },
    members: listUsers(PLAYER_NAMES.slice(0, 9)),
    organiserIds: ['jonas'],
    defaults: {
      capacity: 8,
      buyInAmount: 0,
      venueNote: 'The back room of the Bell',
      presetIndex: 0,
      startingStack: 5000,
      rebuyStack: 0,
    },
    schedule: [
      ...[-61, -33, -5].map((dayOffset) => ({
        title: 'Monthly Turbo',
        state: 'finished',
        dayOffset,
        playerCount: 8,
      })),
      {
        title: 'Monthly Turbo',
        state: 'scheduled',
        dayOffset: 9,
        playerCount: 7,
        withoutPlayerId: 'maya',
      },
    ],
    messages: [['jonas', 50, 'One seat left for the next turbo.']],
  },
  {
    club: {
      id: 'severn-side',
      name: 'Severn Side Sharks',
      town: 'Chepstow',
      lat: 51.64,
      lng: -2.67,
      visibility: 'public',
      joinCode: 'SVN456',
      pointsSystem: TABLE_POINTS,
    },
    members: listUsers(PLAYER_NAMES.slice(17)),
    organiserIds: ['hana'],
    defaults: { capacity: 9, buyInAmount: 1000, venueNote: 'The rowing club bar', presetIndex: 1 },
    schedule: [{ title: 'Open Table', state: 'scheduled', dayOffset: 4, playerCount: 5 }],
  },
];
