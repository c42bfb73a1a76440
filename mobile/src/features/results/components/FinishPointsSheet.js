import { useUser } from '@feltnight/state';
import { BottomSheet, QueryState, Text } from '../../../components/index.js';
import { ResultPoints } from './PointsSheet.js';
import { useTournamentResults } from '../useTournamentResults.js';

/** The parts of the points of `finish`, which is a registration. */
export function FinishPointsSheet({ finish, onClose }) {
  const { playerId, displayName } = finish;
  const title = playerId === useUser()?.id ? 'Your points' : displayName;
  const query = useTournamentResults(finish);
  return (
    <BottomSheet title={title} onClose={onClose}>
      <QueryState query={query} skeletonRows={[140]}>
        {(tournament) =>
          tournament?.results?.some((result) => result.playerId === playerId) ? (
            <ResultPoints tournament={tournament} playerId={playerId} onClose={onClose} />
          ) : (
            <Text color="textSecondary">This result is being changed. Look again in a moment.</Text>
          )
        }
      </QueryState>
    </BottomSheet>
  );
}
