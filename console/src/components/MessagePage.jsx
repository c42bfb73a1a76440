import { usePageTitle } from '../hooks/usePageTitle.js';
import { CenteredPage } from './CenteredPage.jsx';
import { EmptyState, ErrorState } from './EmptyState.jsx';
import { SkeletonRows } from './QueryState.jsx';

const PAGE_WIDTH = 640;

/** A whole page that holds one EmptyState, and takes its props. */
export function MessagePage({ title, ...props }) {
  usePageTitle(title);
  return (
    <CenteredPage width={PAGE_WIDTH}>
      <EmptyState title={title} titleOrder={1} {...props} />
    </CenteredPage>
  );
}

/** The page of a `query` that has no data yet. `children` are further actions on an error. */
export function PendingQueryPage({ query: { error, retry }, children }) {
  return (
    <CenteredPage width={PAGE_WIDTH}>
      {error ? (
        <ErrorState error={error} onRetry={retry} titleOrder={1}>
          {children}
        </ErrorState>
      ) : (
        <SkeletonRows />
      )}
    </CenteredPage>
  );
}
