export { clearSession } from './sessionSlice.js';
export { useMemberships, useProfile, useUser } from './useSession.js';
