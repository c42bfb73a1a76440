import { Group, Skeleton, Stack } from '@mantine/core';
import { ErrorState } from './EmptyState.jsx';

/** Each element of `heights` is a row: one height, or a list of them for blocks side by side. */
export function SkeletonRows({ heights = [44, 120, 320] }) {
  return (
    <Stack role="progressbar" aria-label="Loading" gap="sm">
      {heights.map((row, rowIndex) => (
        <Group key={rowIndex} grow gap="sm" align="flex-start">
          {[row].flat().map((height, columnIndex) => (
            <Skeleton key={columnIndex} height={height} />
          ))}
        </Group>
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
