export { clearSession, selectIsStarted } from './sessionSlice.js';
export { useMemberships, useProfile, useUser } from './useSession.js';
