import { countPointsDecimals, formatOrdinal, formatPoints } from '@feltnight/domain/common';
import { selectPodiumEntries } from '@feltnight/domain/standings';
import { Text } from '@mantine/core';
import { mdiCrown } from '@mdi/js';
import { Avatar, Icon, Panel } from '../../../components/index.js';
import { getMedalStyle } from './Rank.jsx';
import classes from './Ranking.module.css';

const BLOCK_HEIGHTS_BY_RANK = { 1: 96, 2: 76, 3: 62 };

/** `entries` are sorted `{ playerId, displayName, rank, points }`. */
export function PodiumPanel({ entries }) {
  const podiumEntries = selectPodiumEntries(entries);
  // A podium would leave out some of four or more winners.
  if (podiumEntries.length === 0 || entries[podiumEntries.length]?.rank === 1) return null;
  const decimalCount = countPointsDecimals(entries);
  return (
    <Panel aria-label="Podium">
      <ol className={classes.podium}>
        {podiumEntries.map(({ playerId, displayName, rank, points }) => (
          <li key={playerId} className={classes.column} style={getMedalStyle(rank)}>
            {rank === 1 && <Icon path={mdiCrown} size={26} color="gold" />}
            <div className={classes.ring}>
              <Avatar displayName={displayName} size={rank === 1 ? 66 : 52} />
            </div>
            <Text fw={700} lh={1.25} title={displayName} className="two-lines">
              {displayName}
            </Text>
            <div className={classes.block} style={{ height: BLOCK_HEIGHTS_BY_RANK[rank] }}>
              <Text fz={24} fw={800} lh={1.2}>
                {formatOrdinal(rank)}
              </Text>
              <Text size="xs" fw={700}>
                {formatPoints(points, { decimalCount })} pts
              </Text>
            </div>
          </li>
        ))}
      </ol>
    </Panel>
  );
}
