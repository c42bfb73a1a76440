import { Button } from '@mantine/core';
import { mdiCalendarRemove } from '@mdi/js';
import { Link } from 'react-router';
import { EmptyState, OfflineBar, PageHeader } from '../../../components/index.js';
import { buildClubPath } from '../../../navigation/clubContext.js';

const MESSAGES = {
  draft: { title: 'Still a draft', message: 'Publish this tournament before you run it.' },
  cancelled: { title: 'Cancelled', message: "This tournament was cancelled, so it can't be run." },
};

/** Explains why a draft or cancelled `tournament` cannot be run. */
export function UnavailableView({ tournament: { id, clubId, title, state } }) {
  const path = buildClubPath(clubId, 'tournaments', id);
  return (
    <>
      <OfflineBar mb="sm" />
      <PageHeader title={title} backPath={path} />
      <EmptyState icon={mdiCalendarRemove} {...MESSAGES[state]}>
        <Button component={Link} to={path}>
          Open the tournament
        </Button>
      </EmptyState>
    </>
  );
}
