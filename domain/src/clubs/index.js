export {
  MAX_COORDINATE_DECIMAL_COUNT,
  buildClubValues,
  clubSchema,
  deleteClubSchema,
  isSameClubName,
} from './clubSchemas.js';
export { SUGGESTED_HOUSE_RULES, houseRulesSchema } from './houseRules.js';
export {
  INVITATION_LIFETIMES,
  buildInvitationPath,
  createInvitationSchema,
  invitationIdSchema,
  listOpenInvitations,
  parseInvitationId,
  revokeInvitationSchema,
} from './invitations.js';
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
  guestLinkFormSchema,
  hasMembershipNotice,
  listNamesakes,
  listRepeatedNames,
  searchMembers,
  sortMemberships,
} from './members.js';
