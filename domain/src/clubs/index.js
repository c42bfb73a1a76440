export {
  MAX_COORDINATE_DECIMAL_COUNT,
  buildClubValues,
  clubSchema,
  deleteClubSchema,
  isSameClubName,
  guestLinkFormSchema,
} from './clubSchemas.js';
export { SUGGESTED_HOUSE_RULES, houseRulesSchema } from './houseRules.js';
export {
  INVITATION_LIFETIMES,
  createInvitationSchema,
  invitationIdSchema,
  listOpenInvitations,
  revokeInvitationSchema,
} from './invitations.js';
export { buildInvitationPath, parseInvitationId } from './invitationPaths.js';
export {
  JOIN_CODE_LENGTH,
  buildInvitationText,
  buildInvitationUrl,
  createCodeSchema,
  describeJoinPolicy,
  generateJoinCode,
  joinCodeFormSchema,
  normalizeJoinCode,
} from './joinCodes.js';
export {
  NEARBY_RADIUS_KM,
  buildClubLocation,
  buildClubMarkers,
  formatDistance,
  listNearbyGeohashRanges,
  roundCoordinate,
  selectNearbyClubs,
} from './locations.js';
export {
  canRequestMembership,
  describeDeclinedRequest,
  describeRemoval,
  hasMembershipNotice,
  listNamesakes,
  listRepeatedNames,
  searchMembers,
  sortMemberships,
} from './members.js';
