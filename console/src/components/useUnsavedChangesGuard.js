import { useCallback, useEffect, useRef } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router';
import { requestDiscardConfirmation } from './feedback.jsx';

/** Asks before leaving while `isDirty`. Returns a function that lets the next navigation pass. */
export function useUnsavedChangesGuard(isDirty) {
  const isNavigationAllowedRef = useRef(false);
  const blocker = useBlocker(({ currentLocation, nextLocation }) => {
    const isAllowed = isNavigationAllowedRef.current;
    isNavigationAllowedRef.current = false;
    return isDirty && !isAllowed && currentLocation.pathname !== nextLocation.pathname;
  });

  useBeforeUnload(
    useCallback(
      (event) => {
        if (isDirty) event.preventDefault();
      },
      [isDirty],
    ),
  );

  useEffect(() => {
    if (blocker.state !== 'blocked') return;
    requestDiscardConfirmation({
      title: 'Leave without saving?',
      message: 'What you changed on this page will be lost.',
    }).then((isConfirmed) => (isConfirmed ? blocker.proceed() : blocker.reset()));
  }, [blocker]);

  return () => {
    isNavigationAllowedRef.current = true;
  };
}
