import { clearQueryCache, useServices } from '@feltnight/state';
import { Button } from '@mantine/core';
import { mdiAlertCircle, mdiMapMarkerQuestion } from '@mdi/js';
import { useDispatch } from 'react-redux';
import { Link } from 'react-router';
import { CenteredPage, EmptyState } from '../components/index.js';

export function NotFoundPage() {
  return (
    <CenteredPage>
      <EmptyState
        icon={mdiMapMarkerQuestion}
        title="Page not found"
        message="This address doesn't lead anywhere in Feltnight."
      >
        <Button component={Link} to="/">
          Go to my clubs
        </Button>
      </EmptyState>
    </CenteredPage>
  );
}

/** Shown after a rendering error. It reloads without the cached data that may have caused it. */
export function RecoveryPage() {
  const dispatch = useDispatch();
  const { persistor } = useServices();

  async function reloadPage() {
    dispatch(clearQueryCache());
    await persistor.flush();
    window.location.reload();
  }

  return (
    <CenteredPage>
      <EmptyState
        icon={mdiAlertCircle}
        title="Misdeal"
        message="Something went wrong on this page. Your club's data is safe."
      >
        <Button onClick={reloadPage}>Reload</Button>
      </EmptyState>
    </CenteredPage>
  );
}
