import { PLAYER_FINISHES_QUERY } from '@feltnight/api/queries';
import { formatDate, formatNumber } from '@feltnight/domain/common';
import { sumKnockouts } from '@feltnight/domain/season';
import { calculatePlayerStats, sortChronologically } from '@feltnight/domain/standings';
import { useQuery, useUser } from '@feltnight/state';
import { useMemo } from 'react';
import {
  EmptyState,
  QueryState,
  ScreenContent,
  StatTile,
  StatTileRow,
  Text,
} from '../../../components/index.js';
import { MemberScreen } from '../../clubs/components/MemberScreen.js';
import { describeFinishCounts, FinishList } from '../../results/components/FinishList.js';
import { HeadToHeadCard } from '../components/HeadToHeadCard.js';
import { PlayerHero } from '../components/PlayerHero.js';

const SKELETON_ROWS = [112, { height: 66, columnCount: 4 }, 150, 220];

function RecordTiles({ finishes }) {
  const positions = finishes.map(({ finishPosition }) => finishPosition);
  const { tournamentCount, averageFinish } = calculatePlayerStats(positions);
  return (
    <StatTileRow>
      <StatTile label="Played" value={formatNumber(tournamentCount)} />
      <StatTile
        label="Wins"
        value={formatNumber(positions.filter((position) => position === 1).length)}
      />
      <StatTile label="Average" value={averageFinish.toFixed(1)} />
      <StatTile label="KOs" value={formatNumber(sumKnockouts(finishes))} />
    </StatTileRow>
  );
}

function PlayerRecord({ params, registrations }) {
  const { clubId, playerId } = params;
  const isOwn = playerId === useUser()?.id;
  const finishes = useMemo(() => sortChronologically(registrations).reverse(), [registrations]);
  const displayName = finishes[0]?.displayName ?? params.displayName ?? 'Player';
  const hero = <PlayerHero clubId={clubId} playerId={playerId} displayName={displayName} />;
  if (finishes.length === 0) {
    return (
      <ScreenContent>
        {hero}
        <EmptyState
          icon="cards-playing"
          title="No results yet"
          message={`${isOwn ? 'Your' : 'Their'} record starts with a first tournament in this club.`}
        />
      </ScreenContent>
    );
  }
  return (
    <FinishList
      finishes={finishes}
      describeFinish={(finish) =>
        `${formatDate(finish.startsAt)} · ${describeFinishCounts(finish)}`
      }
      header={
        <>
          {hero}
          <RecordTiles finishes={finishes} />
          {!isOwn && <HeadToHeadCard displayName={displayName} finishes={finishes} />}
          <Text role="heading" variant="heading">
            Results
          </Text>
        </>
      }
    />
  );
}

function PlayerContent({ params }) {
  // Not stored, because a few long records would displace the rest of the offline cache.
  const { clubId, playerId } = params;
  const query = useQuery(PLAYER_FINISHES_QUERY, { clubId, playerId, isTransient: true });
  return (
    <QueryState query={query} skeletonRows={SKELETON_ROWS}>
      {(registrations) => <PlayerRecord params={params} registrations={registrations} />}
    </QueryState>
  );
}

export function PlayerScreen({ route: { params } }) {
  return (
    <MemberScreen clubId={params.clubId} title="Player">
      <PlayerContent params={params} />
    </MemberScreen>
  );
}
