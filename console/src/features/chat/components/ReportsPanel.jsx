import { DISMISS_MESSAGE_REPORTS } from '@feltnight/api/operations';
import { MESSAGE_QUERY } from '@feltnight/api/queries';
import { groupReportsByMessage } from '@feltnight/domain/chat';
import { formatCount, formatDate } from '@feltnight/domain/common';
import { useQuery, useServerTime } from '@feltnight/state';
import { Button, Group, Paper, Stack, Text } from '@mantine/core';
import { mdiShieldCheck } from '@mdi/js';
import {
  Badge,
  Icon,
  Panel,
  PlayerLabel,
  QueryState,
  showError,
} from '../../../components/index.js';
import { useClubOperation } from '../../../navigation/clubContext.js';
import { getColor } from '../../../theme/theme.js';
import { useMessageRemoval } from '../useMessageRemoval.js';

function ReportCard({ message, reportCount }) {
  const nowMs = useServerTime();
  const removal = useMessageRemoval(message);
  const dismissal = useClubOperation(DISMISS_MESSAGE_REPORTS);

  async function dismissReports() {
    const { error } = await dismissal.execute({ messageId: message.id });
    if (error) showError(error);
  }

  return (
    <Paper
      component="article"
      aria-label={`Reported message from ${message.displayName}`}
      p="sm"
      radius="md"
      bg={getColor('raised')}
    >
      <Group justify="space-between" gap="xs" wrap="nowrap">
        <PlayerLabel
          displayName={message.displayName}
          detail={formatDate(message.createdAt, 'dateTime', nowMs)}
        />
        <Badge tone="danger">{formatCount(reportCount, 'report')}</Badge>
      </Group>
      <Text my="sm" style={{ overflowWrap: 'anywhere', whiteSpace: 'pre-wrap' }}>
        {message.body}
      </Text>
      <Group grow gap="xs">
        <Button variant="default" loading={dismissal.isPending} onClick={dismissReports}>
          Dismiss
        </Button>
        <Button variant="danger" loading={removal.isPending} onClick={removal.removeMessage}>
          Remove
        </Button>
      </Group>
    </Paper>
  );
}

function ReportedMessage({ clubId, messageId, reportCount }) {
  const query = useQuery(MESSAGE_QUERY, { clubId, messageId, isTransient: true });
  return (
    <QueryState query={query} skeletonHeights={[150]}>
      {(message) =>
        message && !message.deleted && <ReportCard message={message} reportCount={reportCount} />
      }
    </QueryState>
  );
}

function NoReports() {
  return (
    <Group gap="sm" wrap="nowrap">
      <Icon path={mdiShieldCheck} size={28} color="success" />
      <Text size="sm" c="dimmed">
        Nothing to review. When a member reports a message, it appears here.
      </Text>
    </Group>
  );
}

export function ReportsPanel({ clubId, reportsQuery }) {
  return (
    <Panel title="Reports">
      <QueryState query={reportsQuery} skeletonHeights={[44]}>
        {(reports) => (
          <Stack gap="xs">
            {reports.length === 0 && <NoReports />}
            {groupReportsByMessage(reports).map((group) => (
              <ReportedMessage key={group.messageId} clubId={clubId} {...group} />
            ))}
          </Stack>
        )}
      </QueryState>
    </Panel>
  );
}
