import { defineClubOperation } from './defineOperation.js';

export const SAVE_LEAGUE = defineClubOperation('saveLeague');
export const DELETE_LEAGUE = defineClubOperation('deleteLeague');
export const CLOSE_LEAGUE = defineClubOperation('closeLeague');
export const REOPEN_LEAGUE = defineClubOperation('reopenLeague');
