import { REMIND_SILENT_MEMBERS } from '@feltnight/api/operations';
import { formatCount, formatDate } from '@feltnight/domain/common';
import { useIsOnline, useServerTime } from '@feltnight/state';
import { Button, Group, Text } from '@mantine/core';
import { mdiBellRing } from '@mdi/js';
import {
  Icon,
  PagedItems,
  PlayerLabel,
  requestConfirmation,
  showOutcome,
} from '../../../components/index.js';
import { useClubOperation } from '../../../navigation/clubContext.js';
import classes from './RosterList.module.css';

const PAGE_SIZE = 24;

export function MemberList({ label, members, emptyMessage }) {
  if (members.length === 0) {
    return (
      <Text c="dimmed" ta="center" py="lg">
        {emptyMessage}
      </Text>
    );
  }
  return (
    <PagedItems items={members} pageSize={PAGE_SIZE}>
      {(pageMembers) => (
        <ul aria-label={label} className={`plain-list ${classes.list}`}>
          {pageMembers.map(({ playerId, displayName }) => (
            <li key={playerId} className={classes.item}>
              <PlayerLabel displayName={displayName} />
            </li>
          ))}
        </ul>
      )}
    </PagedItems>
  );
}

/** Reminds the silent members, which is possible once and only while registration is open. */
export function ReminderControls({ tournament, silentCount }) {
  const { id: tournamentId, title, startsAt, remindedAt } = tournament;
  const nowMs = useServerTime();
  const isOnline = useIsOnline();
  const request = useClubOperation(REMIND_SILENT_MEMBERS);

  async function remindMembers() {
    const isConfirmed = await requestConfirmation({
      title: `Remind ${formatCount(silentCount, 'member')}?`,
      message: `They are asked whether they are coming to ${title}, unless they have turned tournament notifications off.`,
      confirmLabel: 'Send reminder',
    });
    if (isConfirmed)
      showOutcome(await request.execute({ tournamentId }), 'The reminder is on its way.');
  }

  if (remindedAt) {
    return (
      <Text size="sm" c="dimmed">
        Reminded on {formatDate(remindedAt, 'dateTime', nowMs)}.
      </Text>
    );
  }
  if (silentCount === 0 || nowMs >= startsAt) return null;
  return (
    <Group justify="space-between" gap="xs">
      <Text size="sm" c="dimmed">
        They haven't answered. You can remind them once.
      </Text>
      <Button
        variant="light"
        leftSection={<Icon path={mdiBellRing} />}
        loading={request.isPending}
        disabled={!isOnline}
        onClick={remindMembers}
      >
        Remind them
      </Button>
    </Group>
  );
}
