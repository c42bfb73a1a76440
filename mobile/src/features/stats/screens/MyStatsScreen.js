import { OWN_FINISHES_QUERY } from '@feltnight/api/queries';
import { formatCount, formatDate } from '@feltnight/domain/common';
import { sortChronologically } from '@feltnight/domain/standings';
import { useMemberships, useQuery, useUser } from '@feltnight/state';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import {
  Button,
  CardList,
  EmptyState,
  QueryState,
  Screen,
  ScreenContent,
  ScreenHeader,
  ScreenToolbar,
} from '../../../components/index.js';
import { FinishRow } from '../../results/components/FinishRow.js';
import { ClubFilter } from '../components/ClubFilter.js';
import { FinishesChart } from '../components/FinishesChart.js';
import { FinishPointsSheet } from '../components/FinishPointsSheet.js';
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

function FinishList({ finishes, clubs }) {
  const navigation = useNavigation();

  const [selectedFinish, setSelectedFinish] = useState(null);

  function renderFinish(finish) {
    const { clubId, tournamentId } = finish;
    const canOpenResults = clubs.some((club) => club.clubId === clubId && club.isActive);
    const openResults = () => navigation.navigate('Results', { clubId, tournamentId });
    return (
      <FinishRow
        finishPosition={finish.finishPosition}
        points={finish.points}
        title={finish.tournamentTitle}
        subtitle={`${formatDate(finish.startsAt)} · ${formatCount(finish.entrantCount, 'entrant')}`}
        onPress={canOpenResults ? openResults : undefined}
        onPressPoints={canOpenResults ? () => setSelectedFinish(finish) : undefined}
      />
    );
  }

  return (
    <>
      <CardList
        items={finishes}
        renderRow={renderFinish}
        header={
          <>
            <StatsTiles finishes={finishes} />
            <FinishesChart finishes={finishes} />
          </>
        }
        hasBottomBar
      />
      {selectedFinish && (
        <FinishPointsSheet finish={selectedFinish} onClose={() => setSelectedFinish(null)} />
      )}
    </>
  );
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
        <FinishList key={clubId} finishes={finishes} clubs={clubs} />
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
