import { createOfflineError, RefusalError } from '@feltnight/domain/common';
import { useRef, useState } from 'react';
import { useIsOnline } from '../connection/index.js';
import { useServices } from '../services.js';

/**
 * Tracks one server request. `execute(...args)` never rejects: it resolves with
 * `{ isSuccess, value, error }`. A call made while another is pending is ignored, so a double tap
 * counts once. `error.isUnconfirmed` means that a write was sent and not answered.
 * Errors other than refusals go to the crash reporter, if the app has one.
 */
export function useRequest(sendRequest) {
  const { crashReporter } = useServices();
  const isOnline = useIsOnline();
  const [status, setStatus] = useState({ isPending: false, error: null });
  const isPendingRef = useRef(false);

  async function executeRequest(...args) {
    if (isPendingRef.current) return { isSuccess: false, error: null };
    isPendingRef.current = true;
    setStatus({ isPending: true, error: null });
    try {
      if (!isOnline) throw createOfflineError();
      const value = await sendRequest(...args);
      setStatus({ isPending: false, error: null });
      return { isSuccess: true, value, error: null };
    } catch (error) {
      if (!(error instanceof RefusalError)) crashReporter?.reportError(error);
      setStatus({ isPending: false, error });
      return { isSuccess: false, error };
    } finally {
      isPendingRef.current = false;
    }
  }

  const clearError = () => setStatus((current) => ({ ...current, error: null }));
  return { ...status, execute: executeRequest, clearError };
}
