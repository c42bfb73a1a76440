import { saveChipSet } from './chipSet.js';
import { deleteClub } from './clubDeletion.js';
import { createClub, updateClub } from './clubSettings.js';
import { saveHouseRules } from './houseRules.js';
import { invitationOperations } from './invitations.js';
import { lookUpJoinCode, rotateJoinCode } from './joinCodes.js';
import { membershipOperations } from './memberships.js';

export { createClubTriggers } from './triggers.js';

export const clubOperations = {
  createClub,
  updateClub,
  saveChipSet,
  deleteClub,
  saveHouseRules,
  rotateJoinCode,
  lookUpJoinCode,
  ...invitationOperations,
  ...membershipOperations,
};
