import { formatCount, formatOrdinal, formatShortSeat } from '@feltnight/domain';
import { Box, Group, UnstyledButton } from '@mantine/core';
import { mdiChevronRight, mdiCloudSyncOutline } from '@mdi/js';
import { Icon, PlayerLabel } from '../../../components/index.js';
import classes from '../components/Rows.module.css';
import { SingleClickButton } from '../components/SingleClickButton.jsx';

function describePlayer(player) {
  return [
    player.status === 'playing'
      ? formatShortSeat(player)
      : `Out in ${formatOrdinal(player.finishPosition)}`,
    player.buyIns > 1 && formatCount(player.buyIns, 'buy-in'),
    player.userId === null && 'Guest',
  ]
    .filter(Boolean)
    .join(' · ');
}

/** On a phone the row has no buttons of its own, so a stray tap while scrolling changes nothing. */
export function PlayerRow({ player, isDelayed, actions, onOpen }) {
  return (
    <li className={classes.row}>
      <UnstyledButton className={classes.rowButton} aria-haspopup="dialog" onClick={onOpen}>
        <PlayerLabel displayName={player.displayName} detail={describePlayer(player)} flex={1} />
        {isDelayed && (
          <Box role="img" aria-label="Waiting to be sent" title="Waiting to be sent" lh={0}>
            <Icon path={mdiCloudSyncOutline} color="warning" />
          </Box>
        )}
        <Box hiddenFrom="sm" lh={0}>
          <Icon path={mdiChevronRight} size={22} color="textSecondary" />
        </Box>
      </UnstyledButton>
      <Group visibleFrom="sm" gap={6} wrap="nowrap">
        {actions.addRebuy && (
          <SingleClickButton
            variant="default"
            px={10}
            aria-label={`Rebuy for ${player.displayName}`}
            onClick={() => actions.addRebuy(player)}
          >
            Rebuy
          </SingleClickButton>
        )}
        {player.status === 'playing' && (
          <SingleClickButton
            variant="danger"
            px={10}
            aria-label={`Knock out ${player.displayName}`}
            onClick={() => actions.recordKnockout(player)}
          >
            Knock out
          </SingleClickButton>
        )}
      </Group>
    </li>
  );
}
