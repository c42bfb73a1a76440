import { BULK_REQUEST, defineClubOperation } from './defineOperation.js';

export const SAVE_BLIND_STRUCTURE = defineClubOperation('saveBlindStructure');
export const DELETE_BLIND_STRUCTURE = defineClubOperation('deleteBlindStructure');
export const SAVE_TOURNAMENT = defineClubOperation('saveTournament');
export const PUBLISH_TOURNAMENT = defineClubOperation('publishTournament');
export const DELETE_DRAFT_TOURNAMENT = defineClubOperation('deleteDraftTournament');
export const CANCEL_TOURNAMENT_SERIES = defineClubOperation('cancelTournamentSeries', BULK_REQUEST);
