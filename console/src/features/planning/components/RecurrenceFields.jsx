import {
  findShiftedTime,
  formatCalendarDate,
  isValidCalendarDate,
  listFrequencyOptions,
  listOccurrences,
  recurrenceSchema,
} from '@feltnight/domain/planning';
import { useServerTime } from '@feltnight/state';
import { Checkbox, NativeSelect, SimpleGrid, Text } from '@mantine/core';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { FormField, NumberField } from '../../../components/index.js';
import { useClub } from '../../../navigation/clubContext.js';
import classes from './RecurrenceFields.module.css';

function describeOccurrence(occurrence, { values, leagues, timeZone }) {
  const { date, isSkipped, seriesNumber, leagueId } = occurrence;
  if (isSkipped) return 'Skipped';
  const leagueName = leagues.find(({ id }) => id === leagueId)?.name ?? 'No league';
  const shiftedTime = values.time && findShiftedTime({ date, time: values.time }, timeZone);
  return [
    `Night ${seriesNumber}`,
    (leagueId ?? '') !== (values.leagueId ?? '') && leagueName,
    shiftedTime && `at ${shiftedTime}, as the clocks change`,
  ]
    .filter(Boolean)
    .join(' · ');
}

function OccurrenceList({ values, recurrence, leagues, onChangeSkippedDates }) {
  const { timeZone } = useClub();
  const nowMs = useServerTime();
  const occurrences = listOccurrences(values, recurrence, leagues);

  function toggleDate(toggledDate) {
    const skipped = occurrences.filter(({ date, isSkipped }) =>
      date === toggledDate ? !isSkipped : isSkipped,
    );
    onChangeSkippedDates(skipped.map(({ date }) => date));
  }

  return (
    <div>
      <ul aria-label="Nights of the series" className={`plain-list ${classes.list}`}>
        {occurrences.map((occurrence, index) => (
          <li key={occurrence.date} className={classes.item} data-skipped={occurrence.isSkipped}>
            <Checkbox
              size="sm"
              checked={!occurrence.isSkipped}
              disabled={index === 0}
              label={formatCalendarDate(occurrence.date, 'weekdayDayMonth', nowMs)}
              description={describeOccurrence(occurrence, { values, leagues, timeZone })}
              classNames={{ label: classes.label }}
              onChange={() => toggleDate(occurrence.date)}
            />
          </li>
        ))}
      </ul>
      <Text size="sm" c="dimmed" mt="xs">
        Untick a date to skip it. Members get one announcement for all the nights.
      </Text>
    </div>
  );
}

export function FrequencyField({ form: { control, setValue } }) {
  const [date, frequency] = useWatch({ control, name: ['date', 'recurrence.frequency'] });
  const options = isValidCalendarDate(date)
    ? listFrequencyOptions(date)
    : [{ value: frequency, label: 'Choose a date first' }];

  // A new date may not be the last of its weekday in the month.
  const isOffered = options.some(({ value }) => value === frequency);
  useEffect(() => {
    if (!isOffered) setValue('recurrence.frequency', 'monthly');
  }, [isOffered, setValue]);

  return (
    <FormField
      control={control}
      name="recurrence.frequency"
      label="Repeat"
      component={NativeSelect}
      data={options}
    />
  );
}

/** The length, titles and dates of a series. Renders nothing until the tournament repeats. */
export function RecurrenceFields({ form: { control, register, setValue }, leagues }) {
  const [title, date, time, leagueId, recurrence] = useWatch({
    control,
    name: ['title', 'date', 'time', 'leagueId', 'recurrence'],
  });
  if (recurrence.frequency === 'none') return null;

  return (
    <>
      <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="sm">
        <NumberField control={control} name="recurrence.tournamentCount" label="Nights" />
        <Checkbox
          {...register('recurrence.isNumbered')}
          label="Number the nights"
          description={`${title.trim() || 'Winter League'}, night 1`}
          mt={{ xs: 26 }}
        />
      </SimpleGrid>
      {isValidCalendarDate(date) && recurrenceSchema.isValidSync(recurrence) && (
        <OccurrenceList
          values={{ title, date, time, leagueId }}
          recurrence={recurrenceSchema.cast(recurrence)}
          leagues={leagues}
          onChangeSkippedDates={(dates) =>
            setValue('recurrence.skippedDates', dates, { shouldDirty: true })
          }
        />
      )}
    </>
  );
}
