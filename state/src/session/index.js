export { clearSession, selectIsStarted } from './sessionSlice.js';
export { useActiveMembership, useMemberships, useProfile, useUser } from './useSession.js';
