import { formatCount } from '@feltnight/domain/common';
import { findExtendedEndDate, NEW_LEAGUE_ID } from '@feltnight/domain/imports';
import { formatCalendarDate } from '@feltnight/domain/planning';
import { describeLeagueSeason } from '@feltnight/domain/standings';
import { NativeSelect, Paper, SimpleGrid, Stack, Text, TextInput } from '@mantine/core';
import { listLeagueOptions, PagedItems, Panel } from '../../../components/index.js';
import { validateSeason } from '../useImportPlan.js';
import { PointsRuleOffer } from './PointsRuleOffer.jsx';

const PAGE_SIZE = 4;
const NEW_LEAGUE_FIELDS = [
  { name: 'name', label: 'Name', type: 'text' },
  { name: 'startDate', label: 'Start date', type: 'date' },
  { name: 'endDate', label: 'End date', type: 'date' },
];

function describeOutcome(season, league, today) {
  if (league) {
    const endDate = findExtendedEndDate(season, league);
    const extension = endDate ? ` It will now end on ${formatCalendarDate(endDate)}.` : '';
    return `${league.name} runs ${describeLeagueSeason(league)}.${extension}`;
  }
  if (!season.leagueId) return 'New tournaments count in the all-time standings only.';
  return season.endDate < today
    ? 'This season is over, so its leader is the champion. If it goes on, choose a later end date.'
    : 'This season is in progress. It has no champion until its end date has passed.';
}

function SeasonCard({ season, items, leagues, today, onChange }) {
  const { sourceName, importKeys, firstDate, lastDate, leagueId } = season;
  const league = leagues.find(({ id }) => id === leagueId);
  const errors = validateSeason(season);
  const title = sourceName || 'No league in the file';
  const dates = [...new Set([firstDate, lastDate])].map((date) => formatCalendarDate(date));
  return (
    <Paper
      component={Stack}
      role="group"
      aria-label={title}
      gap="sm"
      p="md"
      bd="1px solid var(--color-border)"
    >
      <div>
        <Text fw={700} truncate>
          {title}
        </Text>
        <Text size="sm" c="dimmed">
          {formatCount(importKeys.length, 'tournament')} · {dates.join(' – ')}
        </Text>
      </div>
      <SimpleGrid cols={{ base: 1, xs: 2, lg: 4 }} spacing="sm">
        <NativeSelect
          label="League"
          data={[
            ...listLeagueOptions(leagues, 'No league'),
            { value: NEW_LEAGUE_ID, label: 'A new league' },
          ]}
          value={leagueId ?? ''}
          onChange={(event) => onChange({ leagueId: event.currentTarget.value || null })}
        />
        {leagueId === NEW_LEAGUE_ID &&
          NEW_LEAGUE_FIELDS.map(({ name, label, type }) => (
            <TextInput
              key={name}
              type={type}
              label={label}
              value={season[name]}
              error={errors[name]}
              onChange={(event) => onChange({ [name]: event.currentTarget.value })}
            />
          ))}
      </SimpleGrid>
      <Text size="sm" c="dimmed">
        {describeOutcome(season, league, today)}
      </Text>
      <PointsRuleOffer season={season} league={league} items={items} onChange={onChange} />
    </Paper>
  );
}

/** Shows the league that each season of the file joins, with its dates and its points rule. */
export function SeasonsPanel({ seasons, changeSeason, plan, leagues, today }) {
  return (
    <Panel title="Leagues and points">
      <Stack gap="sm">
        <PagedItems items={seasons} pageSize={PAGE_SIZE}>
          {(pageSeasons) =>
            pageSeasons.map((season) => (
              <SeasonCard
                key={season.key}
                season={season}
                items={plan.items}
                leagues={leagues}
                today={today}
                onChange={(fields) => changeSeason(season.key, fields)}
              />
            ))
          }
        </PagedItems>
      </Stack>
    </Panel>
  );
}
