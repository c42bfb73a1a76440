// A roster is `{ tournament, registrations }` before the start. These functions return a new
// roster, in which unchanged registrations keep their object identity.
import { formatCount, LIMITS, RefusalError } from '../common/index.js';
import { buildRegistration } from '../tournament/entries.js';
import {
  countFreeSeats,
  createTournamentFullError,
  getWaitingPosition,
  listFreeSlotIndexes,
  listRegisteredPlayers,
  listTakenSlotIndexes,
} from './availability.js';

export function isRegistered({ registrations }, playerId) {
  return listRegisteredPlayers(registrations).some((player) => player.playerId === playerId);
}

function findFreeSlotIndex({ tournament, registrations }) {
  return listFreeSlotIndexes(tournament.capacity, listTakenSlotIndexes(registrations))[0] ?? null;
}

function replaceWaitingList({ tournament, registrations }, waitingList) {
  return { tournament: { ...tournament, waitingList }, registrations };
}

function removeFromWaitingList(roster, playerId) {
  const waitingList = roster.tournament.waitingList.filter((entry) => entry.playerId !== playerId);
  return replaceWaitingList(roster, waitingList);
}

export function addToWaitingList(roster, { playerId, displayName }) {
  const { tournament } = roster;
  if (isRegistered(roster, playerId) || getWaitingPosition(tournament, playerId)) return roster;
  if (tournament.waitingList.length >= LIMITS.maxPlayerCount) {
    throw new RefusalError(
      'waiting-list-full',
      `The waiting list is full. It holds ${LIMITS.maxPlayerCount} players.`,
      { tournamentId: tournament.id },
    );
  }
  return replaceWaitingList(roster, [...tournament.waitingList, { playerId, displayName }]);
}

/** `player` is `{ playerId, userId, displayName }`. */
export function addToRoster(roster, player, nowMs) {
  if (isRegistered(roster, player.playerId)) return roster;
  const slotIndex = findFreeSlotIndex(roster);
  if (slotIndex === null) throw createTournamentFullError(roster.tournament);
  const { tournament, registrations } = removeFromWaitingList(roster, player.playerId);
  return {
    tournament,
    registrations: [
      ...registrations.filter(({ playerId }) => playerId !== player.playerId),
      { ...buildRegistration(tournament, player, nowMs), slotIndex },
    ],
  };
}

/** Adds all of `players`, or refuses when the free seats cannot hold them. */
export function addAllToRoster(roster, players, nowMs) {
  const { tournament, registrations } = roster;
  const newPlayerCount = players.filter(({ playerId }) => !isRegistered(roster, playerId)).length;
  const freeSeatCount = countFreeSeats(tournament, registrations);
  if (freeSeatCount > 0 && newPlayerCount > freeSeatCount) {
    throw new RefusalError(
      'too-few-seats',
      `Only ${formatCount(freeSeatCount, 'seat')} left, so nobody was registered.`,
      { tournamentId: tournament.id, newPlayerCount, freeSeatCount },
    );
  }
  return players.reduce((nextRoster, player) => addToRoster(nextRoster, player, nowMs), roster);
}

export const WITHDRAWN_REGISTRATION_FIELDS = {
  status: 'withdrawn',
  slotIndex: null,
  tableNo: null,
  seatNo: null,
};

/** Withdraws `playerId` from both the registrations and the waiting list. */
export function removeFromRoster(roster, playerId) {
  const { tournament, registrations } = removeFromWaitingList(roster, playerId);
  return {
    tournament,
    registrations: registrations.map((registration) =>
      registration.playerId === playerId && registration.status === 'registered'
        ? { ...registration, ...WITHDRAWN_REGISTRATION_FIELDS }
        : registration,
    ),
  };
}

/** Withdraws `player`, and leaves a withdrawn registration as the record that they answered. */
export function declineInRoster(roster, player, nowMs) {
  const { tournament, registrations } = removeFromRoster(roster, player.playerId);
  if (registrations.some(({ playerId }) => playerId === player.playerId)) {
    return { tournament, registrations };
  }
  const registration = buildRegistration(tournament, player, nowMs);
  return {
    tournament,
    registrations: [...registrations, { ...registration, ...WITHDRAWN_REGISTRATION_FIELDS }],
  };
}

/** Moves each registration with `slotIndex >= capacity` to a free slot below `capacity`. */
export function resizeRoster({ tournament, registrations }, capacity) {
  const takenSlotIndexes = listTakenSlotIndexes(registrations);
  const registeredCount = takenSlotIndexes.length;
  if (capacity < registeredCount) {
    throw new RefusalError(
      'capacity-below-registered',
      `Capacity can't be below the ${formatCount(registeredCount, 'player')} already registered.`,
      { tournamentId: tournament.id, capacity, registeredCount },
    );
  }
  const freeSlotIndexes = listFreeSlotIndexes(capacity, takenSlotIndexes);
  return {
    tournament: { ...tournament, capacity },
    registrations: registrations.map((registration) =>
      registration.status === 'registered' && registration.slotIndex >= capacity
        ? { ...registration, slotIndex: freeSlotIndexes.shift() }
        : registration,
    ),
  };
}

/** Gives each free slot to the first player on the waiting list. */
export function promoteWaitingPlayers(roster, nowMs) {
  let nextRoster = roster;
  for (const entry of roster.tournament.waitingList) {
    if (findFreeSlotIndex(nextRoster) === null) break;
    nextRoster = addToRoster(nextRoster, { ...entry, userId: entry.playerId }, nowMs);
  }
  return nextRoster;
}
