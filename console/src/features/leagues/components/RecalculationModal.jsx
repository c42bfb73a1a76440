import { RECALCULATE_LEAGUE } from '@feltnight/api/operations';
import { LEAGUE_RESULTS_QUERY } from '@feltnight/api/queries';
import {
  countPointsDecimals,
  formatCount,
  formatOrdinal,
  formatPoints,
} from '@feltnight/domain/common';
import { describePointsSystem, selectPointsSystem } from '@feltnight/domain/points';
import { calculateRankChange, previewRecalculation } from '@feltnight/domain/standings';
import { useQuery } from '@feltnight/state';
import { Button, Group, Modal, Stack, Table, Text } from '@mantine/core';
import { useMemo } from 'react';
import {
  Banner,
  DialogActions,
  ErrorBanner,
  QueryState,
  showSuccess,
} from '../../../components/index.js';
import { useDocumentId } from '../../../hooks/useDocumentId.js';
import { useClub, useClubOperation } from '../../../navigation/clubContext.js';
import { RankChange } from '../../results/components/RankChange.jsx';

function ComparisonTable({ rows }) {
  const previousRows = rows.map(({ previousPoints }) => ({ points: previousPoints }));
  const decimalCount = countPointsDecimals([...previousRows, ...rows]);
  return (
    <Table aria-label="Before and after" verticalSpacing="xs" horizontalSpacing={4}>
      <Table.Thead>
        <Table.Tr>
          <Table.Th>Player</Table.Th>
          <Table.Th ta="right">Before</Table.Th>
          <Table.Th ta="right">After</Table.Th>
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {rows.map((row) => (
          <Table.Tr key={row.playerId}>
            <Table.Th scope="row" style={{ overflowWrap: 'anywhere' }}>
              <Group gap={4} wrap="nowrap">
                {row.displayName}
                <RankChange rankChange={calculateRankChange(row)} />
              </Group>
            </Table.Th>
            <Table.Td ta="right" c="dimmed">
              {formatOrdinal(row.previousRank)} ·{' '}
              {formatPoints(row.previousPoints, { decimalCount })}
            </Table.Td>
            <Table.Td ta="right" fw={700}>
              {formatOrdinal(row.rank)} · {formatPoints(row.points, { decimalCount })}
            </Table.Td>
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  );
}

function RecalculationPreview({ league, tournaments, onClose }) {
  const pointsSystem = selectPointsSystem(useClub(), league);
  const recalculationId = useDocumentId();
  const request = useClubOperation(RECALCULATE_LEAGUE);
  const { rows, rescoredTournaments, importedCount } = useMemo(
    () => previewRecalculation({ tournaments, league, pointsSystem }),
    [tournaments, league, pointsSystem],
  );
  const systemName = describePointsSystem(pointsSystem).name;
  const canRecalculate =
    rescoredTournaments.length > 0 || league.recalculation?.isComplete === false;

  async function recalculateLeague() {
    const { isSuccess } = await request.execute({
      leagueId: league.id,
      recalculationId,
      pointsSystem,
    });
    if (!isSuccess) return;
    showSuccess(`${league.name} recalculated.`);
    onClose();
  }

  return (
    <Stack gap="sm">
      <Text c="dimmed">
        {canRecalculate
          ? `This rescores ${formatCount(rescoredTournaments.length, 'tournament')} by today's points system (${systemName}), here and in the all-time table. Nothing changes until you confirm, and you can undo it.`
          : `Nothing to recalculate: no result was scored by another system than today's (${systemName}).`}
      </Text>
      {importedCount > 0 && (
        <Banner>
          The points of {formatCount(importedCount, 'imported tournament')} stay as given.
        </Banner>
      )}
      {canRecalculate && <ComparisonTable rows={rows} />}
      <ErrorBanner error={request.error} />
      <DialogActions onCancel={onClose}>
        <Button
          loading={request.isPending}
          disabled={!canRecalculate && !request.isPending}
          onClick={recalculateLeague}
        >
          Recalculate
        </Button>
      </DialogActions>
    </Stack>
  );
}

/** Previews the live `league` under today's points system, and applies it. Open while mounted. */
export function RecalculationModal({ league, onClose }) {
  const query = useQuery(LEAGUE_RESULTS_QUERY, { clubId: league.clubId, leagueId: league.id });
  return (
    <Modal opened size="lg" title={`Recalculate ${league.name}`} onClose={onClose}>
      <QueryState query={query} skeletonHeights={[44, 44, 44, 44]}>
        {(tournaments) => (
          <RecalculationPreview league={league} tournaments={tournaments} onClose={onClose} />
        )}
      </QueryState>
    </Modal>
  );
}
