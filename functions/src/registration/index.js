export { registrationOperations } from './operations.js';
export { readRoster, writeRoster } from './rosters.js';
export { createRegistrationTriggers, fillFreeSeats } from './triggers.js';
export { withdrawFromScheduledTournaments } from './withdrawFromScheduledTournaments.js';
