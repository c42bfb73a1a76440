import { IMPORTS_QUERY } from '@feltnight/api/queries';
import { formatCount, formatDate } from '@feltnight/domain/common';
import { useApi, useQuery, useRequest } from '@feltnight/state';
import { Box, Button, Group, Stack, Text } from '@mantine/core';
import {
  Badge,
  ErrorBanner,
  Panel,
  QueryState,
  requestConfirmation,
  showSuccess,
} from '../../../components/index.js';
import { useClub } from '../../../navigation/clubContext.js';
import { finishImport, undoImport } from '../importRequests.js';

function ImportRow({
  id: importId,
  clubId,
  sourceName,
  createdAt,
  tournamentCount,
  resultCount,
  isComplete,
  isUndoing,
}) {
  const api = useApi();
  const finish = useRequest(() => finishImport(api, clubId));
  const undo = useRequest(() => undoImport(api, { clubId, importId }));
  const isInterrupted = !isComplete && !isUndoing && !undo.isPending;
  const isUndoInterrupted = isUndoing && !undo.isPending;
  const undoLabel = isUndoInterrupted ? 'Finish undoing' : 'Undo';

  async function confirmUndo() {
    const isConfirmed = await requestConfirmation({
      title: `Undo the import of ${sourceName}?`,
      message: `This removes ${formatCount(tournamentCount, 'tournament')}, with any corrections, and the guests and leagues that only they use. A tournament that it replaced returns to what it was.`,
      confirmLabel: 'Undo import',
      isDestructive: true,
    });
    if (isConfirmed && (await undo.execute()).isSuccess) showSuccess('Import undone.');
  }

  return (
    <Stack gap="xs">
      <Group gap="xs">
        <Box flex="1 1 160px" miw={0}>
          <Text fw={700} truncate>
            {sourceName}
          </Text>
          <Text size="sm" c="dimmed">
            {formatDate(createdAt)} · {formatCount(tournamentCount, 'tournament')} ·{' '}
            {formatCount(resultCount, 'result')}
            {isInterrupted && '. Import the file again to add the rest.'}
            {isUndoInterrupted && ' still to remove.'}
          </Text>
        </Box>
        {isInterrupted && (
          <>
            <Badge tone="warning">Interrupted</Badge>
            <Button variant="default" loading={finish.isPending} onClick={() => finish.execute()}>
              Keep these
            </Button>
          </>
        )}
        {isUndoInterrupted && <Badge tone="warning">Partly undone</Badge>}
        <Button
          variant="danger"
          aria-label={`${undoLabel} ${sourceName}`}
          loading={undo.isPending}
          onClick={confirmUndo}
        >
          {undoLabel}
        </Button>
      </Group>
      <ErrorBanner error={undo.error ?? finish.error} />
    </Stack>
  );
}

export function ImportHistory() {
  const query = useQuery(IMPORTS_QUERY, { clubId: useClub().id });
  if (query.data?.length === 0) return null;
  return (
    <Panel title="Earlier imports">
      <QueryState query={query} skeletonHeights={[48]}>
        {(imports) => (
          <Stack>
            {imports.map((storedImport) => (
              <ImportRow key={storedImport.id} {...storedImport} />
            ))}
          </Stack>
        )}
      </QueryState>
    </Panel>
  );
}
