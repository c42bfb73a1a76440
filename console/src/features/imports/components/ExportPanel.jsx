import { LEAGUES_QUERY, STANDINGS_QUERY } from '@feltnight/api/queries';
import { RefusalError } from '@feltnight/domain/common';
import { buildFiguresCsv, buildResultsCsv, buildStandingsCsv } from '@feltnight/domain/imports';
import { useApi, useQuery, useRequest } from '@feltnight/state';
import { Button, NativeSelect, Paper, SimpleGrid, Stack, Text, Title } from '@mantine/core';
import { mdiDownload } from '@mdi/js';
import { useState } from 'react';
import { ErrorBanner, Icon, listLeagueOptions, Panel } from '../../../components/index.js';
import { useClub } from '../../../navigation/clubContext.js';
import { downloadCsv } from '../downloadCsv.js';
import { fetchFinishedTournaments } from '../importRequests.js';

const GROUPINGS = ['tournament', 'league', 'player'].map((value) => ({
  value,
  label: `By ${value}`,
}));

function assertHasRows(rows) {
  if (!rows?.length)
    throw new RefusalError('nothing-to-export', 'There are no results to export yet.');
  return rows;
}

/** `buildCsv(value)` resolves with the file for the chosen one of `options`. */
function ExportCard({ title, description, options, buildCsv }) {
  const club = useClub();
  const [selectedValue, setSelectedValue] = useState(null);
  // The selected league can be deleted while the page is open.
  const option = options?.find(({ value }) => value === selectedValue) ?? options?.[0];
  const request = useRequest(async () => {
    const fileName = [club.name, title, option?.label].filter(Boolean).join(' - ');
    downloadCsv(fileName, await buildCsv(option?.value));
  });
  return (
    <Paper component={Stack} gap="xs" p="md" bd="1px solid var(--color-border)">
      <Title order={3}>{title}</Title>
      <Text size="sm" c="dimmed" flex={1}>
        {description}
      </Text>
      {options && (
        <NativeSelect
          aria-label={`${title} to export`}
          data={options}
          value={option.value}
          onChange={(event) => setSelectedValue(event.currentTarget.value)}
        />
      )}
      <ErrorBanner error={request.error} />
      <Button
        variant="default"
        leftSection={<Icon path={mdiDownload} />}
        loading={request.isPending}
        onClick={() => request.execute()}
      >
        Export {title.toLowerCase()}
      </Button>
    </Paper>
  );
}

export function ExportPanel() {
  const api = useApi();
  const club = useClub();
  const clubId = club.id;
  const tableOptions = listLeagueOptions(
    useQuery(LEAGUES_QUERY, { clubId }).data ?? [],
    'All-time',
  );

  async function buildFromTournaments(buildCsv, options) {
    const [tournaments, leagues] = await Promise.all([
      fetchFinishedTournaments(api, clubId),
      api.fetchQuery(LEAGUES_QUERY, { clubId }),
    ]);
    return buildCsv(assertHasRows(tournaments), { ...options, leagues });
  }

  async function buildStandings(leagueId) {
    const table = await api.fetchQuery(STANDINGS_QUERY, { clubId, leagueId: leagueId || null });
    return buildStandingsCsv(assertHasRows(table?.rows));
  }

  return (
    <Panel title="Export" description="CSV files that open in Excel, Numbers and Google Sheets.">
      <SimpleGrid cols={{ base: 1, sm: 3 }}>
        <ExportCard
          title="Results"
          description="Every result of every finished tournament. Importing this file into another club gives the same standings."
          buildCsv={() => buildFromTournaments(buildResultsCsv, { timeZone: club.timeZone })}
        />
        <ExportCard
          title="Standings"
          description="Rank, points, wins and best finish."
          options={tableOptions}
          buildCsv={buildStandings}
        />
        <ExportCard
          title="Buy-in figures"
          description="The overview's entrants, rebuys and recorded amounts."
          options={GROUPINGS}
          buildCsv={(grouping) => buildFromTournaments(buildFiguresCsv, { grouping, club })}
        />
      </SimpleGrid>
    </Panel>
  );
}
