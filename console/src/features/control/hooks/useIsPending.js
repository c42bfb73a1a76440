import { useControl } from './controlContext.js';

/** Returns true while a command of one of `types` is sent and not yet confirmed. */
export function useIsPending(...types) {
  return useControl().pendingCommands.some(({ type }) => types.includes(type));
}
