import { formatDate } from '@feltnight/domain/common';
import { isOverdue } from '@feltnight/domain/registration';
import { useServerTime } from '@feltnight/state';
import { Button, Group } from '@mantine/core';
import { useState } from 'react';
import { Link } from 'react-router';
import { Banner } from '../../../components/index.js';
import { buildClubPath } from '../../../navigation/clubContext.js';
import { CancelDialog } from './TournamentActionDialog.jsx';

/** Offers the three ways to settle a tournament that was never started. */
export function OverdueNotice({ tournament }) {
  const nowMs = useServerTime();
  const [isCancelOpen, setIsCancelOpen] = useState(false);
  if (!isOverdue(tournament, nowMs)) return null;
  const path = buildClubPath(tournament.clubId, 'tournaments', tournament.id);
  return (
    <Banner tone="warning" mb="sm">
      <Group justify="space-between" gap="xs">
        This was set for {formatDate(tournament.startsAt, 'weekdayDate', nowMs)} and never started.
        <Group gap="xs">
          <Button component={Link} to={`${path}/enter-result`} variant="default">
            Enter its result
          </Button>
          <Button component={Link} to={`${path}/edit`} variant="default">
            Move it
          </Button>
          <Button variant="default" onClick={() => setIsCancelOpen(true)}>
            Cancel it
          </Button>
        </Group>
      </Group>
      {isCancelOpen && (
        <CancelDialog tournament={tournament} onClose={() => setIsCancelOpen(false)} />
      )}
    </Banner>
  );
}
