import { formatCount } from '@feltnight/domain/common';
import { parseResultsCsv, parseResultSheets } from '@feltnight/domain/imports';
import { convertMillisToZonedTime } from '@feltnight/domain/planning';
import { useApi, useRequest, useServerTime } from '@feltnight/state';
import { Anchor, Stack } from '@mantine/core';
import { useMemo, useState } from 'react';
import { Link } from 'react-router';
import { Banner, PageHeader } from '../../../components/index.js';
import { buildClubPath, useClub } from '../../../navigation/clubContext.js';
import { ExportPanel } from '../components/ExportPanel.jsx';
import { ImportHistory } from '../components/ImportHistory.jsx';
import { ImportPreview } from '../components/ImportPreview.jsx';
import { DateOrderQuestion, RowErrors } from '../components/ParseProblems.jsx';
import { SourcePicker } from '../components/SourcePicker.jsx';
import { fetchClubRecords } from '../importRequests.js';
import { readImportFile } from '../readImportFile.js';

function useParsedSource(source) {
  const { currency, timeZone } = useClub();
  const maxDate = convertMillisToZonedTime(useServerTime(), timeZone).date;
  return useMemo(() => {
    if (!source) return null;
    const options = { dateOrder: source.dateOrder, currency, maxDate };
    return source.sheets
      ? parseResultSheets(source.sheets, options)
      : parseResultsCsv(source.text, options);
  }, [source, currency, maxDate]);
}

function ImportedBanner({ tournamentCount }) {
  const link = (
    <Anchor component={Link} to={buildClubPath(useClub().id, 'standings')} fw={700} size="sm">
      See the standings
    </Anchor>
  );
  return (
    <Banner tone="success" action={link}>
      Imported {formatCount(tournamentCount, 'tournament')}.
    </Banner>
  );
}

export function ImportPage() {
  const api = useApi();
  const club = useClub();
  const [pastedText, setPastedText] = useState('');
  const [source, setSource] = useState(null);
  const [importedCount, setImportedCount] = useState(null);
  const parsed = useParsedSource(source);

  const openRequest = useRequest(async ({ file, text }) => {
    setSource(null);
    setImportedCount(null);
    const content = file ? await readImportFile(file) : { name: 'pasted cells', text };
    setSource({ ...content, records: await fetchClubRecords(api, club.id) });
  });

  function handleImported(tournamentCount) {
    setSource(null);
    setPastedText('');
    setImportedCount(tournamentCount);
  }

  return (
    <>
      <PageHeader title="Import and export" />
      <Stack>
        {parsed?.errors.length === 0 ? (
          <ImportPreview
            sourceName={source.name}
            parsedTournaments={parsed.tournaments}
            records={source.records}
            onCancel={() => setSource(null)}
            onImported={handleImported}
          />
        ) : (
          <>
            {importedCount !== null && <ImportedBanner tournamentCount={importedCount} />}
            {parsed?.ambiguousDate && (
              <DateOrderQuestion
                ambiguousDate={parsed.ambiguousDate}
                onChoose={(dateOrder) => setSource({ ...source, dateOrder })}
              />
            )}
            {parsed && !parsed.ambiguousDate && (
              <RowErrors sourceName={source.name} errors={parsed.errors} />
            )}
            <SourcePicker
              request={openRequest}
              pastedText={pastedText}
              onPastedTextChange={setPastedText}
            />
            <ImportHistory />
            <ExportPanel />
          </>
        )}
      </Stack>
    </>
  );
}
