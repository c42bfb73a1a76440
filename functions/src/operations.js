import { chatOperations } from './chat/index.js';
import { clubOperations } from './clubs/index.js';
import { displayOperations } from './displays/index.js';
import { importOperations } from './imports/index.js';
import { leagueOperations } from './leagues/index.js';
import { newsOperations } from './news/index.js';
import { planningOperations } from './planning/index.js';
import { registrationOperations } from './registration/index.js';
import { tournamentOperations } from './tournaments/index.js';

export { accountOperations as ACCOUNT_OPERATIONS } from './accounts/index.js';

// One callable serves all of these, so that any organiser action finds a warm instance.
export const CLUB_OPERATIONS = {
  ...clubOperations,
  ...planningOperations,
  ...leagueOperations,
  ...registrationOperations,
  ...tournamentOperations,
  ...displayOperations,
  ...chatOperations,
  ...newsOperations,
  ...importOperations,
};
