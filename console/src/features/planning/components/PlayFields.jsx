import { RULE_FIELD_NAMES } from '@feltnight/domain/planning';
import { Button, NativeSelect, SimpleGrid } from '@mantine/core';
import { mdiPlus } from '@mdi/js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import {
  AmountField,
  CURRENCY_OPTIONS,
  FormField,
  Icon,
  NumberField,
  Panel,
} from '../../../components/index.js';
import { RuleFields } from './RuleFields.jsx';

/** The rules stay collapsed until one of them has a value or the user asks for them. */
export function PlayFields({ form, levels }) {
  const { control } = form;
  const ruleValues = useWatch({ control, name: RULE_FIELD_NAMES });
  const [hasRules, setHasRules] = useState(false);
  if (!hasRules && ruleValues.some((value) => value || value === 0)) setHasRules(true);
  const currency = useWatch({ control, name: 'currency' });
  return (
    <>
      <Panel
        title="Players and chips"
        actions={
          !hasRules && (
            <Button
              variant="subtle"
              my={-10}
              title="Cut-offs, an add-on, knockouts, double points"
              leftSection={<Icon path={mdiPlus} />}
              onClick={() => setHasRules(true)}
            >
              Add rules
            </Button>
          )
        }
      >
        <SimpleGrid cols={2} spacing="sm">
          <NumberField control={control} name="capacity" label="Capacity" />
          <NumberField control={control} name="seatsPerTable" label="Seats per table" />
          <NumberField control={control} name="startingStack" label="Starting stack" />
          <NumberField
            control={control}
            name="rebuyStack"
            label="Rebuy stack"
            description="0 means no rebuys."
          />
          <AmountField
            control={control}
            name="buyIn"
            label="Buy-in"
            currency={currency}
            description="A label for your records. 0 means points only."
          />
          <FormField
            control={control}
            name="currency"
            label="Currency"
            component={NativeSelect}
            data={CURRENCY_OPTIONS}
          />
        </SimpleGrid>
      </Panel>
      {hasRules && (
        <Panel
          title="Rules"
          description="All optional. A break straight after a level counts as part of it."
        >
          <RuleFields form={form} levels={levels} />
        </Panel>
      )}
    </>
  );
}
