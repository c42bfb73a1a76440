export { listUserClubIds, rewriteIdentity } from './rewriteIdentity.js';
export { assertNoSharedTournament } from './tournamentRewrites.js';
