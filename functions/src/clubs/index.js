import { saveChipSet } from './chipSet.js';
import { createClub, updateClub } from './clubSettings.js';
import { lookUpJoinCode, rotateJoinCode } from './joinCodes.js';
import { membershipOperations } from './memberships.js';

export { createClubTriggers } from './triggers.js';

export const clubOperations = {
  createClub,
  updateClub,
  saveChipSet,
  rotateJoinCode,
  lookUpJoinCode,
  ...membershipOperations,
};
