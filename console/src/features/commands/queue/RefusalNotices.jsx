import { Affix, Notification, Stack } from '@mantine/core';
import { getColor } from '../../../theme/theme.js';
import { useCommandQueue } from './commandQueueContext.js';

/** Names each refused command and its reason until the organiser dismisses it. */
export function RefusalNotices() {
  const { queue, entries } = useCommandQueue();
  const refusedEntries = entries.filter(({ status }) => status === 'refused');
  if (refusedEntries.length === 0) return null;
  return (
    <Affix position={{ bottom: 12, right: 12 }} w={420} maw="calc(100vw - 24px)" zIndex={150}>
      <Stack gap="xs" mah="60dvh" style={{ overflowY: 'auto' }}>
        {refusedEntries.map(({ commandId, description, refusalMessage }) => (
          <Notification
            key={commandId}
            title={`Not recorded: ${description}`}
            color={getColor('danger')}
            flex="none"
            withBorder
            closeButtonProps={{ 'aria-label': 'Dismiss', size: 44 }}
            styles={{ description: { color: getColor('textSecondary') } }}
            onClose={() => queue.dismissEntry(commandId)}
          >
            {refusalMessage}
          </Notification>
        ))}
      </Stack>
    </Affix>
  );
}
