import { formatCount } from '@feltnight/domain/common';
import { useSignOut, useUser } from '@feltnight/state';
import { requestConfirmation } from '../../components/index.js';
import { createEntryStore } from '../commands/queue/createEntryStore.js';

/** Returns a function that signs out and erases the user's queued tournament commands. */
export function useSignOutAndClearQueue() {
  const userId = useUser()?.id;
  const signOut = useSignOut();
  return async () => {
    await signOut();
    const store = createEntryStore(localStorage, userId);
    store.getEntries().forEach(({ commandId }) => store.deleteEntry(commandId));
  };
}

/** Returns a sign-out function that asks first when unsent commands would be lost. */
export function useConfirmedSignOut() {
  const userId = useUser()?.id;
  const signOut = useSignOutAndClearQueue();
  return async () => {
    const entries = createEntryStore(localStorage, userId).getEntries();
    const unsentCount = entries.filter(({ status }) => status === 'pending').length;
    const isConfirmed =
      unsentCount === 0 ||
      (await requestConfirmation({
        title: `Sign out and lose ${formatCount(unsentCount, 'action')}?`,
        message:
          "Run night has knockouts, rebuys or seat moves that haven't been sent. To keep them, open your club again once you're online.",
        confirmLabel: 'Sign out anyway',
        cancelLabel: 'Stay signed in',
        isDestructive: true,
      }));
    if (isConfirmed) await signOut();
  };
}
