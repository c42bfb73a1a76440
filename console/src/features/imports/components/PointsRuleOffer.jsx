import { formatCount, formatNumber, formatOrdinal, formatPoints } from '@feltnight/domain/common';
import { listScoredResults } from '@feltnight/domain/imports';
import { formatCalendarDate } from '@feltnight/domain/planning';
import {
  calculatePoints,
  describePointsSystem,
  inferPointsSystem,
  listPointsMismatches,
  selectPointsSystem,
} from '@feltnight/domain/points';
import { Checkbox, Stack, Text } from '@mantine/core';
import { useDeferredValue, useMemo } from 'react';
import { PagedItems } from '../../../components/index.js';
import { useClub } from '../../../navigation/clubContext.js';
import { getColor } from '../../../theme/theme.js';

const PAGE_SIZE = 5;

function describeRule(pointsSystem) {
  const { type, table, expression } = pointsSystem;
  const { name, description, rules } = describePointsSystem(pointsSystem);
  const details = { table: table?.join(' · '), custom: expression }[type];
  return [`${name}: ${details ? `${details}.` : description}`, ...rules].join(' ');
}

function Mismatches({ pointsSystem, results }) {
  return (
    <div>
      <Text size="sm" fw={600}>
        These differ, and keep the file&apos;s points:
      </Text>
      <PagedItems items={results} pageSize={PAGE_SIZE}>
        {(pageResults) =>
          pageResults.map((result, index) => (
            <Text key={index} size="sm">
              {formatCalendarDate(result.date)} · {result.displayName},{' '}
              {formatOrdinal(result.finishPosition)}: {formatPoints(result.points)} in the file,{' '}
              {formatPoints(calculatePoints(pointsSystem, result))} by the rule
            </Text>
          ))
        }
      </PagedItems>
    </div>
  );
}

// The fit follows the plan in a background render, so that typing stays quick.
function usePointsFit(items, importKeys) {
  const deferredItems = useDeferredValue(items);
  return useMemo(() => {
    const keys = new Set(importKeys);
    const results = listScoredResults(deferredItems.filter(({ key }) => keys.has(key)));
    return { results, fittedSystem: inferPointsSystem(results).pointsSystem };
  }, [deferredItems, importKeys]);
}

/** Offers the rule that the season's own points follow. Renders nothing when none fits. */
export function PointsRuleOffer({ season, league, items, onChange }) {
  const club = useClub();
  const { results, fittedSystem } = usePointsFit(items, season.importKeys);
  const offeredSystem = season.pointsSystem ?? fittedSystem;
  if (!offeredSystem) return null;
  const currentSystem = selectPointsSystem(club, league);
  const [offeredMismatches, currentMismatches] = [offeredSystem, currentSystem].map((system) =>
    listPointsMismatches(system, results),
  );
  const isCurrent = !season.pointsSystem && currentMismatches.length <= offeredMismatches.length;
  const pointsSystem = isCurrent ? currentSystem : offeredSystem;
  const mismatches = isCurrent ? currentMismatches : offeredMismatches;
  return (
    <Stack gap="xs" p="sm" bdrs="md" bg={getColor('successTint')}>
      <div>
        <Text fw={700} c={getColor('success')}>
          {isCurrent ? 'Your points system' : 'This rule'} matches{' '}
          {formatNumber(results.length - mismatches.length)} of{' '}
          {formatCount(results.length, 'result')}
        </Text>
        <Text size="sm" style={{ overflowWrap: 'anywhere' }}>
          {describeRule(pointsSystem)}
        </Text>
      </div>
      {mismatches.length > 0 && <Mismatches pointsSystem={pointsSystem} results={mismatches} />}
      {!isCurrent && (
        <Checkbox
          label={`Use it as the ${season.leagueId ? 'league' : 'club'}'s points system`}
          checked={Boolean(season.pointsSystem)}
          onChange={(event) =>
            onChange({ pointsSystem: event.currentTarget.checked ? pointsSystem : null })
          }
        />
      )}
    </Stack>
  );
}
