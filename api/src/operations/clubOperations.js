import { defineClubOperation } from './defineOperation.js';

export const CREATE_CLUB = defineClubOperation('createClub');
export const UPDATE_CLUB = defineClubOperation('updateClub');
export const SAVE_CHIP_SET = defineClubOperation('saveChipSet');
export const ROTATE_JOIN_CODE = defineClubOperation('rotateJoinCode');
export const LOOK_UP_JOIN_CODE = defineClubOperation('lookUpJoinCode');
