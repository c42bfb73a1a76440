export {
  listAnsweredIds,
  listDeclinedMembers,
  listEnteredUserIds,
  listSilentMembers,
} from './answers.js';
export {
  OVERDUE_AFTER_MS,
  assertRegistrationOpen,
  assertTournamentScheduled,
  countFreeSeats,
  createTournamentFullError,
  getRegistrationStatus,
  getWaitingPosition,
  isActiveRegistration,
  isOverdue,
  listFreeSlotIndexes,
  listRegisteredPlayers,
  listTakenSlotIndexes,
  summarizeRoster,
} from './availability.js';
export {
  describeFreeSeats,
  describeLevelDurations,
  describeTimeUntilStart,
  formatRegisteredCount,
} from './describeTournament.js';
export {
  rosterPlayerRequestSchema,
  rosterPlayersRequestSchema,
  withdrawPlayerRequestSchema,
} from './registrationSchemas.js';
export {
  WITHDRAWN_REGISTRATION_FIELDS,
  addAllToRoster,
  addToWaitingList,
  declineInRoster,
  isRegistered,
  promoteWaitingPlayers,
  removeFromRoster,
  resizeRoster,
} from './roster.js';
export {
  selectUpcomingTournaments,
  splitScheduledTournaments,
} from './selectUpcomingTournaments.js';
