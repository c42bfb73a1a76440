import { defineClubOperation } from './defineOperation.js';

export const CREATE_CLUB = defineClubOperation('createClub');
export const UPDATE_CLUB = defineClubOperation('updateClub');
export const SAVE_CHIP_SET = defineClubOperation('saveChipSet');
export const ROTATE_JOIN_CODE = defineClubOperation('rotateJoinCode');
export const LOOK_UP_JOIN_CODE = defineClubOperation('lookUpJoinCode');
export const DELETE_CLUB = defineClubOperation('deleteClub');
export const SAVE_HOUSE_RULES = defineClubOperation('saveHouseRules');
export const CREATE_INVITATION = defineClubOperation('createInvitation');
export const REVOKE_INVITATION = defineClubOperation('revokeInvitation');
export const LOOK_UP_INVITATION = defineClubOperation('lookUpInvitation');
export const ACCEPT_INVITATION = defineClubOperation('acceptInvitation');
