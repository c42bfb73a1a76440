import {
  closeLeagueRequestSchema,
  leagueIdsSchema,
  recalculateLeagueRequestSchema,
  saveLeagueRequestSchema,
  undoRecalculationRequestSchema,
} from '@feltnight/domain/planning';
import { onDocumentUpdated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { readChange } from '../common/index.js';
import { deleteLeague, saveLeague } from './leagueSettings.js';
import { recalculateLeague, undoRecalculation } from './recalculation.js';
import { closeEndedLeagues, closeLeague, notifyOfSeasonEnd, reopenLeague } from './seasons.js';

export { closeEndedLeagues };

const access = 'organiser';

export const leagueOperations = {
  saveLeague: { access, schema: saveLeagueRequestSchema, execute: saveLeague },
  deleteLeague: { access, schema: leagueIdsSchema, execute: deleteLeague },
  closeLeague: { access, schema: closeLeagueRequestSchema, execute: closeLeague },
  reopenLeague: { access, schema: leagueIdsSchema, execute: reopenLeague },
  recalculateLeague: { access, schema: recalculateLeagueRequestSchema, execute: recalculateLeague },
  undoRecalculation: { access, schema: undoRecalculationRequestSchema, execute: undoRecalculation },
};

export function createLeagueTriggers(services) {
  return {
    // Devices derive a league's end themselves, so only the notification waits for this.
    closeEndedLeagues: onSchedule(
      { schedule: 'every 60 minutes', memory: '512MiB', timeoutSeconds: 540 },
      () => closeEndedLeagues(services, Date.now()),
    ),

    notifyOfSeasonEnd: onDocumentUpdated({ document: 'leagues/{id}', retry: true }, (event) =>
      notifyOfSeasonEnd(services, readChange(event)),
    ),
  };
}
