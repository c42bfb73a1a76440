import { BULK_REQUEST, defineClubOperation } from './defineOperation.js';

export const SAVE_LEAGUE = defineClubOperation('saveLeague');
export const DELETE_LEAGUE = defineClubOperation('deleteLeague');
export const CLOSE_LEAGUE = defineClubOperation('closeLeague');
export const REOPEN_LEAGUE = defineClubOperation('reopenLeague');
export const RECALCULATE_LEAGUE = defineClubOperation('recalculateLeague', BULK_REQUEST);
export const UNDO_RECALCULATION = defineClubOperation('undoRecalculation', BULK_REQUEST);
