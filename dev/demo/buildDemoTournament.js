import {
  createRandomGenerator,
  HOUR_MS,
  pickRandomItem,
  shuffleItems,
} from '@feltnight/domain/common';
import { WITHDRAWN_REGISTRATION_FIELDS } from '@feltnight/domain/registration';
import { selectPointsSystem } from '@feltnight/domain/points';
import { STRUCTURE_PRESETS } from '@feltnight/domain/structures';
import { applyCommand, buildRegistration, filterByStatus } from '@feltnight/domain/tournament';
import { buildTournament } from '@feltnight/domain/testing/builders.js';

const TOURNAMENT_DURATION_MS = 4 * HOUR_MS;
const REBUY_PROBABILITY = 0.2;

export function getDateAfterDays(dayOffset) {
  const date = new Date();
  date.setDate(date.getDate() + dayOffset);
  date.setHours(19, 30, 0, 0);
  return date;
}

function playToWinner(scheduled, pointsSystem, context) {
  const { registrations, tournament } = scheduled;
  const checkedInPlayerIds = registrations.map(({ playerId }) => playerId);
  let state = applyCommand(
    scheduled,
    { type: 'startTournament', checkedInPlayerIds, pointsSystem },
    context,
  );
  const endContext = { ...context, nowMs: context.nowMs + TOURNAMENT_DURATION_MS };
  while (filterByStatus(state.registrations, 'playing').length > 1) {
    const [{ playerId, buyIns }, eliminator] = shuffleItems(
      filterByStatus(state.registrations, 'playing'),
      context.generateRandomNumber,
    );
    const eliminatorIds = tournament.isKnockoutCreditEnabled ? [eliminator.playerId] : [];
    const isRebuy = tournament.rebuyStack > 0 && context.generateRandomNumber() < REBUY_PROBABILITY;
    const command = isRebuy
      ? { type: 'addRebuy', playerId, expectedBuyInCount: buyIns }
      : { type: 'recordKnockout', playerId, eliminatorIds };
    state = applyCommand(state, command, endContext);
  }
  if (tournament.isKnockoutCreditEnabled) {
    const { playerId } = pickRandomItem(registrations, context.generateRandomNumber);
    const highHand = { type: 'adjustPoints', playerId, points: 5, reason: 'High hand' };
    state = applyCommand(state, highHand, endContext);
  }
  const rankedPlayerIds = filterByStatus(state.registrations, 'playing').map(
    ({ playerId }) => playerId,
  );
  return applyCommand(state, { type: 'finishTournament', rankedPlayerIds }, endContext);
}

/**
 * Returns `{ tournament, registrations }` for one entry of a club's `schedule`. A finished one is
 * played by the real rules; a running one is returned as scheduled.
 */
export function buildDemoTournament({ club, members, defaults, leagues = [] }, entry, entryIndex) {
  const {
    dayOffset,
    playerCount,
    declinedCount = 0,
    withoutPlayerId,
    presetIndex,
    state,
    ...fields
  } = {
    ...defaults,
    ...entry,
  };
  const id = `${club.id}-${entryIndex + 1}`;
  const generateRandomNumber = createRandomGenerator(id);
  const tournament = buildTournament({
    ...fields,
    id,
    clubId: club.id,
    state: state === 'draft' ? 'draft' : 'scheduled',
    startsAt: getDateAfterDays(dayOffset).getTime(),
    createdAt: getDateAfterDays(dayOffset - 14).getTime(),
    structureId: `${club.id}-structure-${presetIndex}`,
    levels: STRUCTURE_PRESETS[presetIndex].levels,
  });
  // The first three members are the test logins, so they take part whenever they can.
  const candidates = [
    ...members.slice(0, 3),
    ...shuffleItems(members.slice(3), generateRandomNumber),
  ];
  const registrations = candidates
    .filter((member) => member.id !== withoutPlayerId)
    .slice(0, playerCount + declinedCount)
    .map(({ id: playerId, displayName }, slotIndex) => ({
      ...buildRegistration(
        tournament,
        { playerId, userId: playerId, displayName },
        tournament.createdAt,
      ),
      ...(slotIndex < playerCount ? { slotIndex } : WITHDRAWN_REGISTRATION_FIELDS),
    }));
  if (state !== 'finished') return { tournament, registrations };
  const context = { nowMs: tournament.startsAt, generateRandomNumber, clubName: club.name };
  const league = leagues.find(({ id: leagueId }) => leagueId === tournament.leagueId);
  return playToWinner({ tournament, registrations }, selectPointsSystem(club, league), context);
}
