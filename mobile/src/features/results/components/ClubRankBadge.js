import { STANDINGS_QUERY } from '@feltnight/api/queries';
import { formatOrdinal } from '@feltnight/domain/common';
import { describeTableScope } from '@feltnight/domain/standings';
import { useFeaturedLeague, useQuery, useUser } from '@feltnight/state';
import { View } from 'react-native';
import { Badge } from '../../../components/index.js';
import { useLatestLeagues } from '../useLatestLeagues.js';

/** The user's rank in the table that Standings opens on. Renders nothing without one. */
export function ClubRankBadge({ clubId }) {
  const userId = useUser()?.id;
  const leagues = useLatestLeagues(clubId);
  const league = useFeaturedLeague(clubId, leagues);
  const standings = useQuery(
    STANDINGS_QUERY,
    leagues && { clubId, leagueId: league?.id ?? null },
  ).data;
  const row = standings?.rows.find(({ playerId }) => playerId === userId);
  if (!row) return null;
  const rank = formatOrdinal(row.rank);
  return (
    <View accessible aria-label={`${rank} ${describeTableScope(league)}`}>
      <Badge icon="podium-gold" label={rank} />
    </View>
  );
}
