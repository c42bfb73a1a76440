export { selectClockOffsetMs, useIsOnline } from './connection/index.js';
export { useRequest } from './hooks/useRequest.js';
export { usePagedQuery } from './queries/usePagedQuery.js';
export { usePrefetch } from './queries/usePrefetch.js';
export { combineQueries, useQueries, useQuery } from './queries/useQuery.js';
export { useStoredDocuments } from './queries/useStoredDocuments.js';
export { useApi, useServices } from './services.js';
export {
  clearSession,
  selectIsStarted,
  useActiveMembership,
  useMemberships,
  useProfile,
  useUser,
} from './session/index.js';
export { StoreProvider } from './StoreProvider.js';
export { clearQueryCache } from './queries/queriesSlice.js';
export {
  describeClockAlert,
  describeExtraEntries,
  formatAnte,
  formatLevelTitle,
  isFinalMinute,
  listExtraEntries,
  useClock,
  useClockAlerts,
  useClockLevel,
  useOpenWindows,
  useServerTime,
} from './clock/index.js';
export {
  useAccountStage,
  useMagicLinkExchange,
  useMagicLinkRequest,
  useReauthenticatedRequest,
  useSignOut,
} from './accounts/index.js';
export { useChat, useComposer, useOutbox, useUnreadLabel } from './chat/index.js';
export { useInvitation, useJoinCode, useTownSearch } from './clubs/index.js';
export { useFeaturedLeague, useLeaguePhase } from './leagues/useLeagueCalendar.js';
export { useLiveStandings } from './leagues/useLiveStandings.js';
export { useResultsCard, useStandingsCard } from './leagues/useShareCards.js';
export { useTournamentStandings } from './leagues/useTournamentStandings.js';
