import { clearQueryCache, useServices } from '@feltnight/state';
import { ErrorBoundary } from 'react-error-boundary';
import { useDispatch } from 'react-redux';
import { Button } from './Button.js';
import { EmptyState } from './EmptyState.js';
import { Screen, ScreenContent } from './Screen.js';

function RecoveryScreen({ resetErrorBoundary }) {
  return (
    <Screen>
      <ScreenContent>
        <EmptyState
          icon="alert-circle"
          title="Misdeal"
          message="Something went wrong on this screen. Your clubs and results are safe."
        >
          <Button label="Start again" icon="refresh" onPress={resetErrorBoundary} />
        </EmptyState>
      </ScreenContent>
    </Screen>
  );
}

/** Reports a rendering error and offers a restart without the cached data that may have caused it. */
export function RecoveryBoundary({ onReset, children }) {
  const { crashReporter } = useServices();
  const dispatch = useDispatch();

  function handleReset() {
    dispatch(clearQueryCache());
    onReset();
  }

  return (
    <ErrorBoundary
      FallbackComponent={RecoveryScreen}
      onError={(error) => crashReporter.reportError(error)}
      onReset={handleReset}
    >
      {children}
    </ErrorBoundary>
  );
}
