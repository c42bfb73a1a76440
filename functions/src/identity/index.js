export {
  anonymizeUser,
  copyDisplayName,
  listUserClubIds,
  rewriteClubHistory,
} from './rewriteIdentity.js';
export { assertNoSharedTournament } from './tournamentRewrites.js';
