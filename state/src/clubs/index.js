export { useInvitation, useJoinCode } from './useClubLookup.js';
export { useTownSearch } from './useTownSearch.js';
