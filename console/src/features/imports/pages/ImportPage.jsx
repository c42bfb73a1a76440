import { formatCount } from '@feltnight/domain/common';
import { readTextSheet } from '@feltnight/domain/imports';
import { useApi, useRequest } from '@feltnight/state';
import { Anchor, Stack } from '@mantine/core';
import { useState } from 'react';
import { Link } from 'react-router';
import { Banner, PageHeader } from '../../../components/index.js';
import { buildClubPath, useClub } from '../../../navigation/clubContext.js';
import { ExportPanel } from '../components/ExportPanel.jsx';
import { ImportHistory } from '../components/ImportHistory.jsx';
import { ImportReview } from '../components/ImportReview.jsx';
import { SourcePicker } from '../components/SourcePicker.jsx';
import { readImportFile } from '../files/readImportFile.js';
import { fetchClubRecords } from '../importRequests.js';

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

  const openRequest = useRequest(async ({ file, text }) => {
    setImportedCount(null);
    const [sheets, records] = await Promise.all([
      file ? readImportFile(file) : [readTextSheet(text)],
      fetchClubRecords(api, club.id),
    ]);
    setSource({ sourceName: file?.name ?? 'pasted cells', sheets, records });
  });

  function handleImported(tournamentCount) {
    setSource(null);
    setPastedText('');
    setImportedCount(tournamentCount);
    window.scrollTo(0, 0);
  }

  return (
    <>
      <PageHeader title="Import and export" />
      <Stack>
        {source ? (
          <ImportReview {...source} onCancel={() => setSource(null)} onImported={handleImported} />
        ) : (
          <>
            {importedCount !== null && <ImportedBanner tournamentCount={importedCount} />}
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
