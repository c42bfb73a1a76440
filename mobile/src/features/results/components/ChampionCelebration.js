import { STANDINGS_QUERY } from '@feltnight/api/queries';
import { findRecentlyClosedLeague } from '@feltnight/domain/leagues';
import { listChampions } from '@feltnight/domain/standings';
import { useQuery, useServerTime, useUser } from '@feltnight/state';
import { useIsFocused } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { recordCelebration, selectIsCelebrated } from '../celebrationsSlice.js';
import { ChampionOverlay } from './ChampionOverlay.js';

/** Fills the screen once on this device when the user has won the most recently closed league. */
export function ChampionCelebration({ leagues = [] }) {
  const dispatch = useDispatch();
  const userId = useUser()?.id;
  const isFocused = useIsFocused();
  const league = findRecentlyClosedLeague(leagues, useServerTime());
  const celebrationId = `${league?.id}_${league?.closedAt}`;
  const isCelebrated = useSelector((state) => selectIsCelebrated(state, celebrationId));
  const params = league && !isCelebrated && { clubId: league.clubId, leagueId: league.id };
  const query = useQuery(STANDINGS_QUERY, params);
  // A stored table may predate the final.
  const champions = query.isLive ? listChampions(query.data?.rows ?? []) : [];
  const ownRow = champions.find(({ playerId }) => playerId === userId);
  if (!ownRow || !isFocused) return null;
  return (
    <ChampionOverlay
      league={league}
      standings={query.data}
      champions={champions}
      ownRow={ownRow}
      onClose={() => dispatch(recordCelebration(celebrationId))}
    />
  );
}
