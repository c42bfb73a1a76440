export { clearSession, selectUser } from './sessionSlice.js';
export { useMemberships, useProfile, useUser } from './useSession.js';
