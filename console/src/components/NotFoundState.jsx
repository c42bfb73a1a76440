import { Button } from '@mantine/core';
import { mdiHelp } from '@mdi/js';
import { Link } from 'react-router';
import { EmptyState } from './EmptyState.jsx';
import { PageHeader } from './PageHeader.jsx';

/** The page for a missing document. `subject` is its capitalised kind, such as "Tournament". */
export function NotFoundState({ subject, listPath }) {
  return (
    <>
      <PageHeader title={subject} backPath={listPath} />
      <EmptyState
        icon={mdiHelp}
        title={`${subject} not found`}
        message="It may have been deleted, or it belongs to another club."
      >
        <Button component={Link} to={listPath}>
          Back to the list
        </Button>
      </EmptyState>
    </>
  );
}
