import { formatOrdinal, LIMITS } from '@feltnight/domain/common';
import { DEFAULT_POINTS_TABLE, findPointsPreset, POINTS_PRESETS } from '@feltnight/domain/points';
import { Button, Group, NativeSelect, SimpleGrid } from '@mantine/core';
import {
  mdiFormatListNumbered,
  mdiFunctionVariant,
  mdiMinus,
  mdiPlus,
  mdiSquareRoot,
  mdiStar,
} from '@mdi/js';
import { useRef, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { ChoiceCardGroup, FormField, Icon, NumberField } from '../../components/index.js';
import { Disclosure } from './Disclosure.jsx';
import { FormulaField } from './FormulaField.jsx';
import { PointsPreview } from './PointsPreview.jsx';

const METHOD_OPTIONS = [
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
  {
    value: 'preset',
    icon: mdiStar,
    label: 'Well-known rule',
    description: "Players outlasted, Dr. Neau's, PokerStars and more.",
  },
  {
    value: 'custom',
    icon: mdiFunctionVariant,
    label: 'Write your own',
    description: 'Type a formula, or paste one from another program.',
  },
];
const PRESET_OPTIONS = POINTS_PRESETS.map(({ expression, name }) => ({
  value: expression,
  label: name,
}));
const TIE_OPTIONS = [
  { value: 'shared', label: "Each gets that position's points" },
  { value: 'split', label: 'They split the positions they cover' },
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

function ExtraFields({ control, pointsSystem: { knockoutPoints, tieRule } }) {
  const { errors } = useFormState({ control, name: 'pointsSystem.knockoutPoints' });
  return (
    <Disclosure
      label="Knockouts and ties"
      isInitiallyOpen={knockoutPoints > 0 || tieRule === 'split'}
      isForcedOpen={Boolean(errors.pointsSystem?.knockoutPoints)}
    >
      <NumberField
        control={control}
        name="pointsSystem.knockoutPoints"
        label="Points for a knockout"
        description="For tournaments that track who knocked out whom. A shared knockout is split."
        maxDecimalCount={2}
      />
      <FormField
        control={control}
        component={NativeSelect}
        name="pointsSystem.tieRule"
        label="When players tie"
        data={TIE_OPTIONS}
      />
    </Disclosure>
  );
}

/** Edits the `pointsSystem` of `form`, whose value was cast by `pointsSystemSchema`. */
export function PointsFields({ form }) {
  const { control, setValue } = form;
  const pointsSystem = useWatch({ control, name: 'pointsSystem' });
  const preset = findPointsPreset(pointsSystem);
  const [isWritingOwn, setIsWritingOwn] = useState(false);
  const ownExpressionRef = useRef(null);
  const method = preset && !isWritingOwn ? 'preset' : pointsSystem.type;

  function selectMethod(nextMethod) {
    const setField = (name, value) =>
      setValue(`pointsSystem.${name}`, value, { shouldDirty: true });
    const hasPresetExpression = findPointsPreset({ ...pointsSystem, type: 'custom' });
    if (nextMethod === 'preset' && !hasPresetExpression) {
      ownExpressionRef.current = pointsSystem.expression;
      setField('expression', POINTS_PRESETS[0].expression);
    } else if (method === 'preset' && ownExpressionRef.current) {
      setField('expression', ownExpressionRef.current);
    }
    if (nextMethod === 'table' && pointsSystem.table.length === 0) {
      setField('table', DEFAULT_POINTS_TABLE);
    }
    setField('type', nextMethod === 'preset' ? 'custom' : nextMethod);
    setIsWritingOwn(nextMethod === 'custom');
    form.clearErrors('pointsSystem');
  }

  return (
    <>
      <ChoiceCardGroup
        label="Scoring"
        options={METHOD_OPTIONS}
        value={method}
        onChange={selectMethod}
      />
      {method === 'table' && <PointsTableFields form={form} table={pointsSystem.table} />}
      {method === 'preset' && (
        <FormField
          control={control}
          component={NativeSelect}
          name="pointsSystem.expression"
          label="Rule"
          description={preset.description}
          data={PRESET_OPTIONS}
        />
      )}
      {method === 'custom' && (
        // Keeps the editor open when the typed text happens to be a preset's.
        <div onFocus={() => setIsWritingOwn(true)}>
          <FormulaField control={control} />
        </div>
      )}
      <NumberField
        control={control}
        name="pointsSystem.participationPoints"
        label="Points for playing"
        description="Added for every entrant, wherever they finish."
      />
      <ExtraFields control={control} pointsSystem={pointsSystem} />
      <PointsPreview pointsSystem={pointsSystem} />
    </>
  );
}
