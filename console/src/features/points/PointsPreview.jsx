import { countPointsDecimals, formatPoints, LIMITS } from '@feltnight/domain/common';
import { listExamplePoints, listUsedVariables, pointsSystemSchema } from '@feltnight/domain/points';
import { Box, SimpleGrid, Table, Text, Title } from '@mantine/core';
import { useDeferredValue, useMemo, useState } from 'react';
import { NumberTextInput } from '../../components/index.js';
import { getColor } from '../../theme/theme.js';

const MEDAL_COLORS = ['gold', 'silver', 'bronze'];
const INITIAL_INPUTS = {
  entrantCount: 9,
  buyIn: 20,
  rebuyCount: 0,
  addOnCount: 0,
  knockoutCount: 0,
};

// Each is shown when the system uses one of its `variableNames`.
const OPTIONAL_INPUTS = [
  { field: 'buyIn', label: 'Buy-in', variableNames: ['buyIn', 'cost'], maxDecimalCount: 2 },
  { field: 'rebuyCount', label: 'Rebuys', variableNames: ['rebuys', 'totalRebuys', 'cost'] },
  { field: 'addOnCount', label: 'Add-ons', variableNames: ['addOns', 'totalAddOns', 'cost'] },
  { field: 'knockoutCount', label: 'Knockouts', variableNames: ['knockouts'] },
];

function listShownInputs({ type, expression, knockoutPoints }) {
  const names = type === 'custom' ? listUsedVariables(expression).map(({ name }) => name) : [];
  if (knockoutPoints > 0) names.push('knockouts');
  return [
    { field: 'entrantCount', label: 'Entrants' },
    ...OPTIONAL_INPUTS.filter(({ variableNames }) =>
      variableNames.some((name) => names.includes(name)),
    ),
  ];
}

/** Returns the inputs of one player whose rebuys and add-ons are the only ones, or null. */
function completeInputs(shownInputs, typedInputs) {
  const shownValues = shownInputs.map(({ field }) => [field, Number(typedInputs[field])]);
  const inputs = { ...INITIAL_INPUTS, ...Object.fromEntries(shownValues) };
  const { entrantCount, buyIn, rebuyCount, addOnCount } = inputs;
  const isValid =
    Object.values(inputs).every((value) => value >= 0) &&
    Number.isInteger(entrantCount) &&
    entrantCount >= LIMITS.minPlayerCount &&
    entrantCount <= LIMITS.maxPlayerCount;
  if (!isValid) return null;
  const totalCost = buyIn * (1 + rebuyCount + addOnCount);
  return { ...inputs, totalCost, totalRebuyCount: rebuyCount, totalAddOnCount: addOnCount };
}

function PointsChart({ rows }) {
  const decimalCount = countPointsDecimals(rows);
  const maxPoints = Math.max(1, ...rows.map(({ points }) => points));
  return (
    <Table aria-label="Points by position" withRowBorders={false} verticalSpacing={3}>
      <Table.Tbody>
        {rows.map(({ finishPosition, label, points }) => (
          <Table.Tr key={finishPosition}>
            <Table.Th scope="row" w={48} pl={0} c="dimmed" fw={600}>
              {label}
            </Table.Th>
            <Table.Td aria-hidden px={0}>
              <Box
                h={12}
                w={`${(100 * Math.max(0, points)) / maxPoints}%`}
                bdrs="xl"
                bg={getColor(MEDAL_COLORS[finishPosition - 1] ?? 'tableCenter')}
              />
            </Table.Td>
            <Table.Td w={64} pr={0} ta="right" fw={700}>
              {formatPoints(points, { decimalCount })}
            </Table.Td>
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  );
}

/** Shows the points by position for the form's unsaved `pointsSystem`. */
export function PointsPreview({ pointsSystem }) {
  const [typedInputs, setTypedInputs] = useState(INITIAL_INPUTS);
  const formValue = useDeferredValue(pointsSystem);
  const validSystem = useMemo(
    () => (pointsSystemSchema.isValidSync(formValue) ? pointsSystemSchema.cast(formValue) : null),
    [formValue],
  );
  const shownInputs = listShownInputs(formValue);
  const inputs = completeInputs(shownInputs, typedInputs);
  return (
    <Box p="sm" bdrs="md" bg={getColor('raised')}>
      <Title order={3}>Preview</Title>
      <SimpleGrid cols={{ base: 2, xs: 4 }} spacing="xs" verticalSpacing="xs" my="xs">
        {shownInputs.map(({ field, label, maxDecimalCount }) => (
          <NumberTextInput
            key={field}
            label={label}
            aria-label={`${label} in the preview`}
            maxDecimalCount={maxDecimalCount}
            value={typedInputs[field]}
            onChange={(value) => setTypedInputs({ ...typedInputs, [field]: value })}
          />
        ))}
      </SimpleGrid>
      {validSystem && inputs ? (
        <PointsChart rows={listExamplePoints(validSystem, inputs)} />
      ) : (
        <Text size="sm" c="dimmed" py="xl" ta="center">
          {validSystem
            ? `Enter numbers, with ${LIMITS.minPlayerCount} to ${LIMITS.maxPlayerCount} entrants.`
            : 'Complete the points above to see what each position earns.'}
        </Text>
      )}
    </Box>
  );
}
