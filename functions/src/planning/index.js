import {
  leagueIdsSchema,
  saveLeagueRequestSchema,
  saveStructureRequestSchema,
  saveTournamentRequestSchema,
  structureIdsSchema,
  tournamentIdsSchema,
} from '@feltnight/domain/planning';
import { deleteLeague, saveLeague } from './leagues.js';
import { deleteBlindStructure, saveBlindStructure } from './structures.js';
import { deleteDraftTournament, publishTournament, saveTournament } from './tournaments.js';

function createOperation(schema, execute) {
  return { access: 'organiser', schema, execute };
}

export const planningOperations = {
  saveBlindStructure: createOperation(saveStructureRequestSchema, saveBlindStructure),
  deleteBlindStructure: createOperation(structureIdsSchema, deleteBlindStructure),
  saveLeague: createOperation(saveLeagueRequestSchema, saveLeague),
  deleteLeague: createOperation(leagueIdsSchema, deleteLeague),
  saveTournament: createOperation(saveTournamentRequestSchema, saveTournament),
  publishTournament: createOperation(tournamentIdsSchema, publishTournament),
  deleteDraftTournament: createOperation(tournamentIdsSchema, deleteDraftTournament),
};
