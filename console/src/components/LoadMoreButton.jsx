import { Button, Stack } from '@mantine/core';
import { ErrorBanner } from './Banner.jsx';

/** Loads the next page of a `usePagedQuery`, or retries it. Renders nothing after the last page. */
export function LoadMoreButton({ query, children, ...props }) {
  const { hasMore, isLoadingMore, loadMoreError, loadMore, retry } = query;
  if (!hasMore) return null;
  return (
    <Stack gap="xs" {...props}>
      <ErrorBanner error={loadMoreError} />
      <Button variant="default" loading={isLoadingMore} onClick={loadMoreError ? retry : loadMore}>
        {loadMoreError ? 'Retry' : children}
      </Button>
    </Stack>
  );
}
