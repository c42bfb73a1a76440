/**
 * Returns the draft on which the result of a tournament that was never planned is entered. It has no
 * levels, stacks or seating, and `enterResults` gives it its title and date.
 */
export function buildUnplannedTournament(club, { id, capacity, nowMs }) {
  return {
    id,
    clubId: club.id,
    state: 'draft',
    title: '',
    startsAt: nowMs,
    leagueId: null,
    venueNote: '',
    capacity,
    buyInAmount: 0,
    currency: club.currency,
    structureId: null,
    levels: [],
    waitingList: [],
    createdAt: nowMs,
  };
}
