import { formatOrdinal } from '@feltnight/domain/common';
import { listLiveResults, listPointsParts } from '@feltnight/domain/standings';
import { BottomSheet, Stack, Text } from '../../../components/index.js';
import { PointsParts } from '../../results/components/PointsParts.js';
import { PointsRulesButton } from '../../results/components/PointsRulesButton.js';

/** The parts of an entrant's points so far. `inputs` are those of `useLiveStandings`. */
export function LivePointsSheet({ inputs, playerId, onClose }) {
  const { tournament } = inputs;
  const result = listLiveResults(inputs).find((candidate) => candidate.playerId === playerId);
  if (!result) return null;
  return (
    <BottomSheet title={result.displayName} onClose={onClose}>
      <Stack>
        <Text variant="small" color="textSecondary">
          {result.isStillIn
            ? `Tonight, if out next in ${formatOrdinal(result.finishPosition)}`
            : 'Tonight'}
        </Text>
        <PointsParts parts={listPointsParts(tournament, result)} points={result.points} />
        <PointsRulesButton
          params={{ clubId: tournament.clubId, tournamentId: tournament.id }}
          onBeforeOpen={onClose}
        />
      </Stack>
    </BottomSheet>
  );
}
