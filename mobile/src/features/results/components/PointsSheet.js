import { listResultDetails, listResultPointsParts } from '@feltnight/domain/standings';
import { BottomSheet, Stack, Text } from '../../../components/index.js';
import { indexPlayerNames } from '../indexPlayerNames.js';
import { PointsParts } from './PointsParts.js';
import { PointsRulesButton } from './PointsRulesButton.js';

/** The parts of one player's points in the finished `tournament`. */
export function ResultPoints({ tournament, playerId, onClose }) {
  const { id: tournamentId, clubId, title, results, pointsSystem } = tournament;
  const result = results.find((candidate) => candidate.playerId === playerId);
  const details = listResultDetails(result, indexPlayerNames(results));
  return (
    <Stack>
      <Text variant="small" color="textSecondary">
        {[title, ...details].join(' · ')}
      </Text>
      <PointsParts parts={listResultPointsParts(tournament, playerId)} points={result.points} />
      {Boolean(pointsSystem) && (
        <PointsRulesButton params={{ clubId, tournamentId }} onBeforeOpen={onClose} />
      )}
    </Stack>
  );
}

export function PointsSheet({ tournament, result, onClose }) {
  return (
    <BottomSheet title={result.displayName} onClose={onClose}>
      <ResultPoints tournament={tournament} playerId={result.playerId} onClose={onClose} />
    </BottomSheet>
  );
}
