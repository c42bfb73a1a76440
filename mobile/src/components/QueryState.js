import { ErrorState } from './EmptyState.js';
import { ScreenContent } from './Screen.js';
import { Skeleton } from './Skeleton.js';

/** Renders `children(query.data)`. Until there is data, it fills the screen's body instead. */
export function QueryState({ query, skeletonRows, children }) {
  if (query.data !== undefined) return children(query.data);
  return (
    <ScreenContent>
      {query.error ? (
        <ErrorState error={query.error} onRetry={query.retry} />
      ) : (
        <Skeleton rows={skeletonRows} />
      )}
    </ScreenContent>
  );
}
