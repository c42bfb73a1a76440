import { formatOrdinal, LIMITS } from '@feltnight/domain/common';
import { Button, Group, SimpleGrid } from '@mantine/core';
import { mdiFormatListNumbered, mdiMinus, mdiPlus, mdiSquareRoot } from '@mdi/js';
import { useWatch } from 'react-hook-form';
import { Icon, NumberField } from '../../../components/index.js';
import { ChoiceCards } from './ChoiceCards.jsx';
import { PointsPreview } from './PointsPreview.jsx';

const TYPE_OPTIONS = [
  {
    value: 'table',
    icon: mdiFormatListNumbered,
    label: 'Table',
    description: 'Fixed points for each position, however many play.',
  },
  {
    value: 'formula',
    icon: mdiSquareRoot,
    label: 'Formula',
    description: '10 × √entrants ÷ √position. Bigger fields earn more.',
  },
];

function PointsTableFields({ form: { control, setValue }, table }) {
  const setTable = (nextTable) => setValue('pointsSystem.table', nextTable, { shouldDirty: true });
  return (
    <>
      <SimpleGrid cols={{ base: 3, xs: 5 }} spacing="xs" verticalSpacing="xs">
        {table.map((_, index) => (
          <NumberField
            key={index}
            control={control}
            name={`pointsSystem.table.${index}`}
            label={formatOrdinal(index + 1)}
            maxDecimalCount={2}
          />
        ))}
      </SimpleGrid>
      <Group gap="xs">
        <Button
          variant="default"
          leftSection={<Icon path={mdiPlus} />}
          disabled={table.length >= LIMITS.maxPlayerCount}
          onClick={() => setTable([...table, 1])}
        >
          Add {formatOrdinal(table.length + 1)}
        </Button>
        <Button
          variant="subtle"
          leftSection={<Icon path={mdiMinus} />}
          disabled={table.length <= 1}
          onClick={() => setTable(table.slice(0, -1))}
        >
          Remove {formatOrdinal(table.length)}
        </Button>
      </Group>
    </>
  );
}

export function PointsFields({ form }) {
  const { control } = form;
  const pointsSystem = useWatch({ control, name: 'pointsSystem' });
  return (
    <>
      <ChoiceCards
        control={control}
        name="pointsSystem.type"
        label="Scoring"
        options={TYPE_OPTIONS}
      />
      {pointsSystem.type === 'table' && (
        <PointsTableFields form={form} table={pointsSystem.table} />
      )}
      <NumberField
        control={control}
        name="pointsSystem.participationPoints"
        label="Points for playing"
        description="Added for every entrant, wherever they finish."
      />
      <PointsPreview pointsSystem={pointsSystem} />
    </>
  );
}
