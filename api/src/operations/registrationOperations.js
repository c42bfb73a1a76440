import { defineClubOperation } from './defineOperation.js';

export const JOIN_WAITING_LIST = defineClubOperation('joinWaitingList');
export const LEAVE_WAITING_LIST = defineClubOperation('leaveWaitingList');
export const REGISTER_PLAYER = defineClubOperation('registerPlayer');
export const WITHDRAW_PLAYER = defineClubOperation('withdrawPlayer');
export const DECLINE_TOURNAMENT = defineClubOperation('declineTournament');
export const REGISTER_PLAYERS = defineClubOperation('registerPlayers');
export const REMIND_SILENT_MEMBERS = defineClubOperation('remindSilentMembers');
