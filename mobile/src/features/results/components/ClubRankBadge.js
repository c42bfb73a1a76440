import { formatOrdinal } from '@feltnight/domain/common';
import { describeTableScope } from '@feltnight/domain/standings';
import { useUser } from '@feltnight/state';
import { View } from 'react-native';
import { Badge } from '../../../components/index.js';
import { useFeaturedStandings } from '../useFeaturedStandings.js';

/** The user's rank in the table that Standings opens on. Renders nothing without one. */
export function ClubRankBadge({ clubId }) {
  const userId = useUser()?.id;
  const { league, standings } = useFeaturedStandings(clubId);
  const row = standings?.rows.find(({ playerId }) => playerId === userId);
  if (!row) return null;
  const rank = formatOrdinal(row.rank);
  return (
    <View accessible aria-label={`${rank} ${describeTableScope(league)}`}>
      <Badge icon="podium-gold" label={rank} />
    </View>
  );
}
