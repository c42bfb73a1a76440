export { registrationOperations } from './operations.js';
export { readRoster, writeRoster } from './rosters.js';
export { createRegistrationTriggers, fillFreeSeats } from './triggers.js';
export { withdrawFormerMember } from './withdrawFormerMember.js';
