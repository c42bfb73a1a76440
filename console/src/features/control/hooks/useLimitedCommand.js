import { useCallbackRef } from '@mantine/hooks';
import { requestConfirmation } from '../../../components/index.js';
import { useControl } from './controlContext.js';

/**
 * Returns a stable `sendCommand` for a command that the tournament's rules limit. Past a limit it
 * asks first, and sends `isOverride`. It resolves with the command's event, or null when not sent.
 */
export function useLimitedCommand() {
  const { getRefusal, sendCommand } = useControl();
  return useCallbackRef(async (command) => {
    const refusal = getRefusal(command);
    if (refusal?.code !== 'past-limit') return sendCommand(command);
    const isConfirmed = await requestConfirmation({
      title: 'Make an exception?',
      message: `${refusal.userMessage} If you go ahead, the log says so.`,
      confirmLabel: 'Go ahead anyway',
      isDestructive: true,
    });
    return isConfirmed ? sendCommand({ ...command, isOverride: true }) : null;
  });
}
