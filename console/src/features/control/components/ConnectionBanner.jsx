import { formatCount } from '@feltnight/domain/common';
import { Text } from '@mantine/core';
import { mdiCloudSyncOutline } from '@mdi/js';
import { Banner } from '../../../components/index.js';
import { useControl } from '../hooks/controlContext.js';

function describeConnection(delayedEntries) {
  if (delayedEntries.length === 0) return 'Reconnecting…';
  return `Reconnecting… ${formatCount(delayedEntries.length, 'action')} waiting to be sent`;
}

/** The one-line ConnectionBanner of a phone, where each waiting player has a mark instead. */
export function CompactConnectionBanner() {
  const { isReconnecting, delayedEntries } = useControl();
  if (!isReconnecting) return null;
  return (
    <Banner tone="warning" icon={mdiCloudSyncOutline} py={6}>
      {describeConnection(delayedEntries)}
      {delayedEntries.length === 0 && ' Knockouts still work.'}
    </Banner>
  );
}

/** Says what still works while the connection is down, and lists the commands that wait. */
export function ConnectionBanner() {
  const { isReconnecting, delayedEntries } = useControl();
  if (!isReconnecting) return null;
  return (
    <Banner tone="warning" icon={mdiCloudSyncOutline} mb="md">
      <Text inherit fw={700}>
        {describeConnection(delayedEntries)}
      </Text>
      Knockouts, rebuys, entries and seat moves are kept on this device and sent when the connection
      is back. The clock can&apos;t be changed until then.
      {delayedEntries.length > 0 && (
        <ol aria-label="Waiting to be sent" style={{ margin: '4px 0 0', paddingLeft: 20 }}>
          {delayedEntries.map(({ commandId, description }) => (
            <li key={commandId}>{description}</li>
          ))}
        </ol>
      )}
    </Banner>
  );
}
