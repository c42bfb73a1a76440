import { mdiCloudSyncOutline } from '@mdi/js';
import { Icon } from '../../../components/index.js';

const LABEL = 'Waiting to be sent';

/** Returns the ids of the players whom the commands of `delayedEntries` affect. */
export function listWaitingPlayerIds(delayedEntries) {
  return delayedEntries.flatMap(
    ({ command }) =>
      command.playerId ?? command.playerIds ?? command.moves?.map(({ playerId }) => playerId) ?? [],
  );
}

export function WaitingMark({ size, className }) {
  return (
    <span
      role="img"
      aria-label={LABEL}
      title={LABEL}
      className={className}
      style={{ lineHeight: 0 }}
    >
      <Icon path={mdiCloudSyncOutline} size={size} color="warning" />
    </span>
  );
}
