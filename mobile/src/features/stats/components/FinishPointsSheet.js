import { BottomSheet, QueryState, Text } from '../../../components/index.js';
import { ResultPoints } from '../../results/components/PointsSheet.js';
import { useTournamentResults } from '../../results/useTournamentResults.js';

/** The parts of the points of the user's own `finish`, which is a registration. */
export function FinishPointsSheet({ finish, onClose }) {
  const { playerId } = finish;
  const query = useTournamentResults(finish);
  return (
    <BottomSheet title="Your points" onClose={onClose}>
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
