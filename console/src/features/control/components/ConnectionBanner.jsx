import { formatCount } from '@feltnight/domain/common';
import { Text } from '@mantine/core';
import { mdiCloudSyncOutline } from '@mdi/js';
import { Banner } from '../../../components/index.js';
import { useControl } from '../hooks/controlContext.js';

/** Says what still works while the connection is down, and lists the commands that wait. */
export function ConnectionBanner() {
  const { isReconnecting, delayedEntries } = useControl();
  if (!isReconnecting) return null;
  return (
    <Banner tone="warning" icon={mdiCloudSyncOutline} mb="md">
      <Text inherit fw={700}>
        Reconnecting…
        {delayedEntries.length > 0 &&
          ` ${formatCount(delayedEntries.length, 'action')} waiting to be sent`}
      </Text>
      Knockouts, rebuys and seat moves are kept on this device and sent when the connection is back.
      The clock can&apos;t be changed until then.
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
