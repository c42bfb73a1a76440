import { clearQueryCache, useServices } from '@feltnight/state';
import { Button } from '@mantine/core';
import { mdiAlertCircle, mdiMapMarkerQuestion } from '@mdi/js';
import { useDispatch } from 'react-redux';
import { Link } from 'react-router';
import { MessagePage } from '../components/index.js';

export function NotFoundPage() {
  return (
    <MessagePage
      icon={mdiMapMarkerQuestion}
      title="Page not found"
      message="This address doesn't lead anywhere in Feltnight."
    >
      <Button component={Link} to="/">
        Go to my clubs
      </Button>
    </MessagePage>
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
    <MessagePage
      icon={mdiAlertCircle}
      title="Something went wrong"
      message="This page couldn't be shown. Your club's data is safe."
    >
      <Button onClick={reloadPage}>Reload</Button>
      <Button component="a" href="/" variant="default">
        Go to my clubs
      </Button>
    </MessagePage>
  );
}
