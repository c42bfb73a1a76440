import { setGlobalOptions } from 'firebase-functions/options';
import { createAccountTriggers } from './accounts/index.js';
import { createClubTriggers } from './clubs/index.js';
import { createCallable, executeOperation } from './common/index.js';
import { createDisplayTriggers } from './displays/index.js';
import { createLeagueTriggers } from './leagues/index.js';
import { createNewsFunctions } from './news/index.js';
import { createNotificationTriggers } from './notifications/index.js';
import { ACCOUNT_OPERATIONS, CLUB_OPERATIONS } from './operations.js';
import { createRegistrationTriggers } from './registration/index.js';
import { createStandingsTriggers } from './standings/index.js';
import { createTournamentFunctions } from './tournaments/index.js';

// The default of 100 for each function can exceed a new project's CPU quota, which fails the first
// deploy, and would let a failing trigger's retries scale that far. An instance serves 80 requests.
const MAX_INSTANCE_COUNT = 10;

/** Returns every Cloud Function by its deployed name. */
export function createFunctions(services, { mailSecrets, taskRetryConfig }) {
  setGlobalOptions({ maxInstances: MAX_INSTANCE_COUNT });
  return {
    executeClubOperation: createCallable({ timeoutSeconds: 300, memory: '512MiB' }, (request) =>
      executeOperation(services, CLUB_OPERATIONS, request),
    ),
    executeAccountOperation: createCallable(
      { timeoutSeconds: 300, secrets: mailSecrets },
      (request) => executeOperation(services, ACCOUNT_OPERATIONS, request),
    ),
    ...createTournamentFunctions(services, { taskRetryConfig }),
    ...createAccountTriggers(services),
    ...createClubTriggers(services),
    ...createDisplayTriggers(services),
    ...createRegistrationTriggers(services),
    ...createStandingsTriggers(services),
    ...createLeagueTriggers(services),
    ...createNotificationTriggers(services),
    ...createNewsFunctions(services, { mailSecrets }),
  };
}
