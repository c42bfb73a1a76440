import { describeTimeZone } from '@feltnight/domain/common';
import { getLeaguePhase } from '@feltnight/domain/leagues';
import {
  convertMillisToZonedTime,
  findLeagueIdForDate,
  findShiftedTime,
  isLeagueSelectable,
  isValidCalendarDate,
} from '@feltnight/domain/planning';
import { describeLeagueSeason } from '@feltnight/domain/standings';
import { useServerTime } from '@feltnight/state';
import { NativeSelect, SimpleGrid, Stack, Textarea } from '@mantine/core';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { Banner, FormField, listLeagueOptions, Panel } from '../../../components/index.js';
import { useClub } from '../../../navigation/clubContext.js';
import { FrequencyField, RecurrenceFields } from './RecurrenceFields.jsx';

const PAST_START_WARNING =
  "This time has passed, so players can't register themselves. You can still add them.";

function listWarnings({ date, time, league }, { timeZone, nowMs }) {
  const now = convertMillisToZonedTime(nowMs, timeZone);
  const shiftedTime = findShiftedTime({ date, time }, timeZone);
  return [
    (date < now.date || (date === now.date && time <= now.time)) && PAST_START_WARNING,
    shiftedTime &&
      `The clocks go forward that night, so there is no ${time}. It will start at ${shiftedTime}.`,
    league?.closedAt && `${league.name} is closed.`,
    league &&
      !league.closedAt &&
      getLeaguePhase(league, date) !== 'current' &&
      `This date is outside ${league.name} (${describeLeagueSeason(league)}). Its points will still count there.`,
  ].filter(Boolean);
}

function ScheduleWarnings({ control, leagues }) {
  const context = { timeZone: useClub().timeZone, nowMs: useServerTime() };
  const [date, time, leagueId] = useWatch({ control, name: ['date', 'time', 'leagueId'] });
  if (!isValidCalendarDate(date) || !time) return null;
  const league = leagues.find(({ id }) => id === leagueId);
  return listWarnings({ date, time, league }, context).map((warning) => (
    <Banner key={warning} tone="warning">
      {warning}
    </Banner>
  ));
}

/** Derives a new tournament's `leagueId` from its `date`, until the user selects a league. */
function useProposedLeague({ getValues, setValue, subscribe }, { leagues, isNew }) {
  useEffect(() => {
    const findProposedId = () =>
      findLeagueIdForDate(leagues, getValues('date'), getValues('leagueId')) ?? '';
    let isProposed = isNew && getValues('leagueId') === findProposedId();
    return subscribe({
      name: ['date', 'leagueId'],
      formState: { values: true },
      callback({ name, type, values }) {
        if (type !== 'change') return;
        if (name === 'leagueId') isProposed = false;
        if (isProposed && isValidCalendarDate(values.date)) setValue('leagueId', findProposedId());
      },
    });
  }, [getValues, setValue, subscribe, leagues, isNew]);
}

/** `tournament` is null for a new one. */
export function ScheduleFields({ form, leagues, tournament }) {
  const { control } = form;
  const { timeZone } = useClub();
  const isNew = !tournament;
  useProposedLeague(form, { leagues, isNew });
  // The selected league stays an option, because it can be closed while the form is open.
  const leagueId = useWatch({ control, name: 'leagueId' });
  const selectableLeagues = leagues.filter(
    (league) => league.id === leagueId || isLeagueSelectable(league, tournament),
  );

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
            data={listLeagueOptions(selectableLeagues, 'No league')}
          />
          <FormField control={control} name="date" label="Date" type="date" />
          <FormField
            control={control}
            name="time"
            label="Start time"
            type="time"
            description={`On the club's clock: ${describeTimeZone(timeZone)}.`}
          />
        </SimpleGrid>
        <ScheduleWarnings control={control} leagues={leagues} />
        <SimpleGrid cols={{ base: 1, xs: isNew ? 2 : 1 }} spacing="sm">
          <FormField
            control={control}
            name="venueNote"
            label="Venue note"
            component={Textarea}
            rows={2}
            placeholder="e.g. Tom's place, ring the top bell"
          />
          {isNew && <FrequencyField form={form} />}
        </SimpleGrid>
        {isNew && <RecurrenceFields form={form} leagues={leagues} />}
      </Stack>
    </Panel>
  );
}
