import { getLevelNumber } from '@feltnight/domain/clock';
import { formatCount } from '@feltnight/domain/common';
import { Checkbox, SimpleGrid, Stack, Text } from '@mantine/core';
import { useWatch } from 'react-hook-form';
import { AmountField, Banner, NumberField } from '../../../components/index.js';

const LEVEL_FIELD_NAMES = ['rebuyUntilLevel', 'addOnLevel', 'lateEntryUntilLevel'];

function RuleGroup({ title, hint, children }) {
  return (
    <div role="group" aria-label={title}>
      <div className="label">{title}</div>
      {hint && (
        <Text size="sm" c="dimmed">
          {hint}
        </Text>
      )}
      <SimpleGrid cols={{ base: 2, xs: 3 }} spacing="sm" mt={4}>
        {children}
      </SimpleGrid>
    </div>
  );
}

function LevelCountWarning({ control, levels }) {
  const levelNumbers = useWatch({ control, name: LEVEL_FIELD_NAMES });
  const levelCount = levels ? getLevelNumber(levels, levels.length - 1) : Infinity;
  const missingLevelNumber = levelNumbers.find((levelNumber) => levelNumber > levelCount);
  if (!missingLevelNumber) return null;
  return (
    <Banner tone="warning">
      The structure has {formatCount(levelCount, 'level')}, so level {missingLevelNumber} never
      comes.
    </Banner>
  );
}

/** The optional rules. `levels` are undefined until a structure is chosen. */
export function RuleFields({ form: { control, register }, levels }) {
  const [currency, rebuyStack] = useWatch({ control, name: ['currency', 'rebuyStack'] });
  return (
    <Stack gap="md">
      <RuleGroup
        title="Rebuys"
        hint={!rebuyStack && 'Rebuys are off until you set a rebuy stack above.'}
      >
        <NumberField
          control={control}
          name="rebuyUntilLevel"
          label="Rebuys until level"
          placeholder="No limit"
        />
        <NumberField
          control={control}
          name="maxRebuyCount"
          label="Most per player"
          placeholder="No limit"
        />
        <AmountField
          control={control}
          currency={currency}
          name="rebuy"
          label="Rebuy amount"
          placeholder="As the buy-in"
        />
      </RuleGroup>
      <RuleGroup title="Add-on">
        <NumberField
          control={control}
          name="addOnStack"
          label="Add-on stack"
          placeholder="No add-on"
        />
        <NumberField
          control={control}
          name="addOnLevel"
          label="Add-on after level"
          placeholder="Any time"
        />
        <AmountField
          control={control}
          currency={currency}
          name="addOn"
          label="Add-on amount"
          placeholder="0"
        />
      </RuleGroup>
      <RuleGroup title="Entry, tables and points">
        <NumberField
          control={control}
          name="lateEntryUntilLevel"
          label="Late entry until level"
          placeholder="No limit"
        />
        <NumberField
          control={control}
          name="finalTableSeatCount"
          label="Final table seats"
          placeholder="As the others"
        />
        <NumberField
          control={control}
          name="pointsMultiplier"
          label="Points multiplier"
          placeholder="1"
          maxDecimalCount={2}
        />
      </RuleGroup>
      <LevelCountWarning control={control} levels={levels} />
      <Checkbox
        {...register('isKnockoutCreditEnabled')}
        label="Track who knocks out whom"
        description="Each knockout then asks who made it. Needed for knockout points."
      />
    </Stack>
  );
}
