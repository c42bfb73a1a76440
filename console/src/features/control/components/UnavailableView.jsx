import { Button } from '@mantine/core';
import { mdiCalendarRemove } from '@mdi/js';
import { Link } from 'react-router';
import { EmptyState, PageHeader } from '../../../components/index.js';
import { buildClubPath, useClub } from '../../../navigation/clubContext.js';

const MESSAGES = {
  draft: { title: 'Still a draft', message: 'Publish this tournament before you run it.' },
  cancelled: { title: 'Cancelled', message: "This tournament was cancelled, so it can't be run." },
  missing: { title: 'Tournament not found', message: 'It may have been deleted.' },
};

/** Explains why `tournament` cannot be run: it is a draft, is cancelled, or is null. */
export function UnavailableView({ tournament }) {
  const listPath = buildClubPath(useClub().id, 'tournaments');
  return (
    <>
      <PageHeader title={tournament?.title ?? 'Run night'} />
      <EmptyState icon={mdiCalendarRemove} {...MESSAGES[tournament?.state ?? 'missing']}>
        <Button component={Link} to={tournament ? `${listPath}/${tournament.id}` : listPath}>
          {tournament ? 'Open the tournament' : 'Go to Tournaments'}
        </Button>
      </EmptyState>
    </>
  );
}
