import { OWN_FINISHES_QUERY } from '@feltnight/api/queries';
import { formatDate } from '@feltnight/domain/common';
import { sortChronologically } from '@feltnight/domain/standings';
import { useMemberships, useQuery, useUser } from '@feltnight/state';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import {
  Button,
  EmptyState,
  QueryState,
  Screen,
  ScreenContent,
  ScreenHeader,
  ScreenToolbar,
} from '../../../components/index.js';
import { describeFinishCounts, FinishList } from '../../results/components/FinishList.js';
import { ClubFilter } from '../components/ClubFilter.js';
import { FinishesChart } from '../components/FinishesChart.js';
import { StatsTiles } from '../components/StatsTiles.js';
import { listStatsClubs } from '../listStatsClubs.js';

const TILE_ROW = { height: 124, columnCount: 2 };
const SKELETON_ROWS = [46, TILE_ROW, TILE_ROW, 240];

function EmptyStats({ hasClub }) {
  const navigation = useNavigation();
  return (
    <ScreenContent hasBottomBar>
      <EmptyState
        icon="chart-line"
        title="No finishes yet"
        message="Play a tournament to see your form."
      >
        <Button
          label={hasClub ? "See what's coming up" : 'Find a club'}
          onPress={() => navigation.navigate(hasClub ? 'Home' : 'FindClubs')}
        />
      </EmptyState>
    </ScreenContent>
  );
}

function describeFinish(finish, clubs) {
  const clubName = clubs.find(({ clubId }) => clubId === finish.clubId).name;
  return `${formatDate(finish.startsAt)} · ${clubName}\n${describeFinishCounts(finish)}`;
}

function PlayerStats({ registrations }) {
  const { activeMemberships } = useMemberships();
  const [selectedClubId, setSelectedClubId] = useState(null);
  const allFinishes = useMemo(() => sortChronologically(registrations).reverse(), [registrations]);
  if (allFinishes.length === 0) return <EmptyStats hasClub={activeMemberships.length > 0} />;

  const clubs = listStatsClubs(activeMemberships, allFinishes);
  const clubId = clubs.some((club) => club.clubId === selectedClubId) ? selectedClubId : null;
  const finishes = clubId ? allFinishes.filter((finish) => finish.clubId === clubId) : allFinishes;
  return (
    <>
      <ScreenToolbar>
        <ClubFilter
          clubs={clubs}
          finishes={allFinishes}
          clubId={clubId}
          onChange={setSelectedClubId}
        />
      </ScreenToolbar>
      {finishes.length > 0 ? (
        <FinishList
          key={clubId}
          finishes={finishes}
          describeFinish={(finish) => describeFinish(finish, clubs)}
          header={
            <>
              <StatsTiles finishes={finishes} />
              <FinishesChart finishes={finishes} />
            </>
          }
          hasBottomBar
        />
      ) : (
        <EmptyStats hasClub />
      )}
    </>
  );
}

export function MyStatsScreen() {
  const user = useUser();
  const query = useQuery(OWN_FINISHES_QUERY, user && { userId: user.id });
  return (
    <Screen>
      <ScreenHeader title="My stats" isTopLevel />
      <QueryState query={query} skeletonRows={SKELETON_ROWS}>
        {(registrations) => <PlayerStats registrations={registrations} />}
      </QueryState>
    </Screen>
  );
}
