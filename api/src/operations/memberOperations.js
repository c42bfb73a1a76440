import { defineClubOperation } from './defineOperation.js';

export const LEAVE_CLUB = defineClubOperation('leaveClub');
export const CANCEL_JOIN_REQUEST = defineClubOperation('cancelJoinRequest');
export const DISMISS_MEMBERSHIP_NOTICE = defineClubOperation('dismissMembershipNotice');
export const APPROVE_JOIN_REQUEST = defineClubOperation('approveJoinRequest');
export const DECLINE_JOIN_REQUEST = defineClubOperation('declineJoinRequest');
export const REMOVE_MEMBER = defineClubOperation('removeMember');
export const REINSTATE_MEMBER = defineClubOperation('reinstateMember');
export const PROMOTE_MEMBER = defineClubOperation('promoteMember');
export const DEMOTE_MEMBER = defineClubOperation('demoteMember');
export const LIST_UNREACHABLE_MEMBERS = defineClubOperation('listUnreachableMembers');
