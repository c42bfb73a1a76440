import {
  cancelSeriesRequestSchema,
  saveStructureRequestSchema,
  saveTournamentRequestSchema,
  seriesRequestSchema,
  structureIdsSchema,
} from '@feltnight/domain/planning';
import { cancelTournamentSeries } from './series.js';
import { deleteBlindStructure, saveBlindStructure } from './structures.js';
import { deleteDraftTournament, publishTournament, saveTournament } from './tournaments.js';

function createOperation(schema, execute) {
  return { access: 'organiser', schema, execute };
}

export const planningOperations = {
  saveBlindStructure: createOperation(saveStructureRequestSchema, saveBlindStructure),
  deleteBlindStructure: createOperation(structureIdsSchema, deleteBlindStructure),
  saveTournament: createOperation(saveTournamentRequestSchema, saveTournament),
  publishTournament: createOperation(seriesRequestSchema, publishTournament),
  deleteDraftTournament: createOperation(seriesRequestSchema, deleteDraftTournament),
  cancelTournamentSeries: createOperation(cancelSeriesRequestSchema, cancelTournamentSeries),
};
