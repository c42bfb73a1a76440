import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../services.js';
import { clearSession, setUser } from '../session/sessionSlice.js';

/** Returns a function that signs out, also offline, and resolves once stored data is erased. */
export function useSignOut() {
  const { api, persistor } = useServices();
  const dispatch = useDispatch();
  return useCallback(async () => {
    await api.signOut();
    // The auth listener dispatches these too, but possibly after the flush.
    dispatch(clearSession());
    dispatch(setUser(null));
    await persistor.flush();
  }, [api, dispatch, persistor]);
}
