import { convertMillisToZonedTime, isValidCalendarDate } from '@feltnight/domain/planning';
import { useServerTime } from '@feltnight/state';
import { NativeSelect, SimpleGrid, Stack, Textarea } from '@mantine/core';
import { useWatch } from 'react-hook-form';
import {
  AmountField,
  Banner,
  CURRENCY_OPTIONS,
  FormField,
  listLeagueOptions,
  NumberField,
  Panel,
} from '../../../components/index.js';
import { useClub } from '../../../navigation/clubContext.js';

function PastStartWarning({ control }) {
  const now = convertMillisToZonedTime(useServerTime(), useClub().timeZone);
  const [date, time] = useWatch({ control, name: ['date', 'time'] });
  const isPast = date < now.date || (date === now.date && time <= now.time);
  if (!isValidCalendarDate(date) || !time || !isPast) return null;
  return (
    <Banner tone="warning">
      This time has passed, so players can't register themselves. You can still add them.
    </Banner>
  );
}

export function ScheduleFields({ control, leagues }) {
  const { timeZone } = useClub();

  return (
    <Panel title="When and where">
      <Stack gap="sm">
        <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="sm">
          <FormField
            control={control}
            name="title"
            label="Title"
            placeholder="e.g. Friday Deepstack"
          />
          <FormField
            control={control}
            name="leagueId"
            label="League"
            component={NativeSelect}
            data={listLeagueOptions(leagues, 'No league')}
          />
          <FormField control={control} name="date" label="Date" type="date" />
          <FormField
            control={control}
            name="time"
            label="Start time"
            type="time"
            description={`In the club's time zone, ${timeZone.replaceAll('_', ' ')}.`}
          />
        </SimpleGrid>
        <PastStartWarning control={control} />
        <FormField
          control={control}
          name="venueNote"
          label="Venue note"
          component={Textarea}
          rows={2}
          placeholder="e.g. Tom's place, ring the top bell"
        />
      </Stack>
    </Panel>
  );
}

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
