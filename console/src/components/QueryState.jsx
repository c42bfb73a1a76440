import { Skeleton, Stack } from '@mantine/core';
import { ErrorState } from './EmptyState.jsx';

export function SkeletonRows({ heights = [44, 120, 320] }) {
  return (
    <Stack role="progressbar" aria-label="Loading" gap="sm">
      {heights.map((height, index) => (
        <Skeleton key={index} height={height} />
      ))}
    </Stack>
  );
}

/** Renders `children(query.data)`, or the skeleton or the error until there is data. */
export function QueryState({ query, skeletonHeights, children }) {
  if (query.data !== undefined) return children(query.data);
  if (query.error) return <ErrorState error={query.error} onRetry={query.retry} />;
  return <SkeletonRows heights={skeletonHeights} />;
}
