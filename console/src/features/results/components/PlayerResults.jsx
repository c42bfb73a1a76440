import { FINISHED_TOURNAMENTS_QUERY, LEAGUE_RESULTS_QUERY } from '@feltnight/api/queries';
import {
  countPointsDecimals,
  formatDate,
  formatOrdinal,
  formatPoints,
} from '@feltnight/domain/common';
import {
  describeAverage,
  describePlayerRecord,
  describeTableScope,
  listPlayerResults,
} from '@feltnight/domain/standings';
import { usePagedQuery, useQuery } from '@feltnight/state';
import { Anchor, Table, Text } from '@mantine/core';
import { Link } from 'react-router';
import { Badge, LoadMoreButton, QueryState } from '../../../components/index.js';
import { buildClubPath, useClub } from '../../../navigation/clubContext.js';
import { PointsFigure } from '../../points/PointsFigure.jsx';
import { Rank } from './Rank.jsx';

const PAGING = { orderField: 'startsAt', pageSize: 20 };

function PlayerResultsTable({ results, label }) {
  const clubId = useClub().id;
  if (results.length === 0) return <Text mt="sm">No results in the latest tournaments.</Text>;
  const decimalCount = countPointsDecimals(results);
  return (
    <Table aria-label={label} mt="sm" verticalSpacing="xs" horizontalSpacing={4}>
      <Table.Thead>
        <Table.Tr>
          <Table.Th w={64}>Finish</Table.Th>
          <Table.Th>{label}</Table.Th>
          <Table.Th ta="right">Points</Table.Th>
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {results.map(({ tournament, isDropped, ...result }) => (
          <Table.Tr key={tournament.id}>
            <Table.Td>
              <Rank rank={result.finishPosition} />
            </Table.Td>
            <Table.Td style={{ overflowWrap: 'anywhere' }}>
              <Anchor
                component={Link}
                to={buildClubPath(clubId, 'tournaments', tournament.id, 'results')}
                fw={600}
              >
                {tournament.title}
              </Anchor>
              <Text size="xs" c="dimmed">
                {formatDate(tournament.startsAt)}
              </Text>
            </Table.Td>
            <Table.Td ta="right" fz="md" fw={700} style={{ whiteSpace: 'nowrap' }}>
              {isDropped && (
                <Badge tone="neutral" mr="xs">
                  Dropped
                </Badge>
              )}
              <PointsFigure
                tournament={tournament}
                result={result}
                decimalCount={decimalCount}
                isDropped={isDropped}
              />
            </Table.Td>
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  );
}

/** The results behind a standings `row`: all of a `league`, or the latest when it is null. */
export function PlayerResults({ league, row }) {
  const clubId = useClub().id;
  const leagueResults = useQuery(LEAGUE_RESULTS_QUERY, league && { clubId, leagueId: league.id });
  const latestResults = usePagedQuery(
    FINISHED_TOURNAMENTS_QUERY,
    league ? null : { clubId },
    PAGING,
  );
  return (
    <>
      <Text fw={600}>
        {formatOrdinal(row.rank)} {describeTableScope(league)} with {formatPoints(row.points)}{' '}
        points
      </Text>
      <Text size="sm" c="dimmed">
        {describePlayerRecord(row)}
        {row.totalPoints !== undefined && ` · ${describeAverage(row)}`}
      </Text>
      <QueryState query={league ? leagueResults : latestResults} skeletonHeights={[44, 44, 44]}>
        {(tournaments) => (
          <PlayerResultsTable
            label={league ? 'Tournaments' : 'Latest tournaments'}
            results={listPlayerResults(tournaments, row.playerId, league)}
          />
        )}
      </QueryState>
      <LoadMoreButton query={latestResults} mt="sm">
        Show earlier tournaments
      </LoadMoreButton>
    </>
  );
}
