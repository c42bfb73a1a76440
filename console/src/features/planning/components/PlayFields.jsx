import { NativeSelect, SimpleGrid } from '@mantine/core';
import { useWatch } from 'react-hook-form';
import {
  AmountField,
  CURRENCY_OPTIONS,
  FormField,
  NumberField,
  Panel,
} from '../../../components/index.js';

export function PlayFields({ control }) {
  const currency = useWatch({ control, name: 'currency' });
  return (
    <Panel title="Players, chips and buy-in">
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
  );
}
