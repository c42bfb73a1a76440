import { Affix, Button, Notification, Stack } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { getColor } from '../../../theme/theme.js';
import { isAwaitingConfirmation } from './applyEntries.js';
import { useCommandQueue } from './commandQueueContext.js';

function Notice({ tone, onClose, ...props }) {
  return (
    <Notification
      color={getColor(tone)}
      flex="none"
      withBorder
      withCloseButton={Boolean(onClose)}
      closeButtonProps={{ 'aria-label': 'Dismiss', size: 44 }}
      styles={{
        title: { whiteSpace: 'normal' },
        description: { color: getColor('textSecondary') },
      }}
      onClose={onClose}
      {...props}
    />
  );
}

function hasNotice(entry) {
  const isUnconfirmed = isAwaitingConfirmation(entry) && entry.isDelayed;
  return entry.status === 'refused' || Boolean(entry.warning) || isUnconfirmed;
}

function EntryNotice({ queue, entry }) {
  const { commandId, description, status, warning, isDuplicate } = entry;
  const dismissEntry = () => queue.dismissEntry(commandId);
  if (status === 'pending') {
    return (
      <Notice tone="warning" title={`Not confirmed yet: ${description}`} loading>
        The server hasn&apos;t answered. It shows as done here once it does.
      </Notice>
    );
  }
  if (warning) {
    return (
      <Notice
        tone="warning"
        title={`Recorded with a change: ${description}`}
        onClose={dismissEntry}
      >
        {warning}
      </Notice>
    );
  }
  return (
    <Notice
      tone={isDuplicate ? 'textSecondary' : 'danger'}
      title={`${isDuplicate ? 'Already recorded' : 'Not recorded'}: ${description}`}
      onClose={dismissEntry}
    >
      {entry.refusalMessage}
      {entry.refusalCode === 'past-limit' && (
        <Button
          variant="default"
          display="block"
          mt="xs"
          onClick={() => queue.overrideEntry(entry)}
        >
          Record it anyway
        </Button>
      )}
    </Notice>
  );
}

/** Tells the organiser of each command that did not go as asked, or is still unconfirmed. */
export function QueueNotices() {
  const { queue, entries } = useCommandQueue();
  const unsavedEntries = entries.filter(({ isUnsaved }) => isUnsaved);
  useWindowEvent('beforeunload', (event) => {
    if (unsavedEntries.some(({ status }) => status === 'pending')) event.preventDefault();
  });
  const noticeEntries = entries.filter(hasNotice);
  if (noticeEntries.length === 0 && unsavedEntries.length === 0) return null;
  return (
    <Affix
      position={{ bottom: 'var(--queue-notices-bottom, 12px)', right: 12 }}
      w={420}
      maw="calc(100vw - 24px)"
      zIndex={150}
    >
      <Stack gap="xs" mah="60dvh" style={{ overflowY: 'auto' }}>
        {unsavedEntries.length > 0 && (
          <Notice tone="warning" title="This browser's storage is full">
            Actions that wait for the connection aren&apos;t kept if you reload or close this page.
          </Notice>
        )}
        {noticeEntries.map((entry) => (
          <EntryNotice key={entry.commandId} queue={queue} entry={entry} />
        ))}
      </Stack>
    </Affix>
  );
}
