import { describeError } from '@feltnight/domain/common';
import { Banner } from './Banner.js';
import { Button } from './Button.js';

/** Shows the reason of `error`, and Retry when `onRetry` is given. Renders nothing without one. */
export function ErrorBanner({ error, onRetry, isRetryDisabled, style }) {
  if (!error) return null;
  return (
    <Banner
      tone={error.isUnconfirmed ? 'warning' : 'danger'}
      message={describeError(error)}
      action={
        onRetry && (
          <Button
            label="Retry"
            variant="secondary"
            isCompact
            disabled={isRetryDisabled}
            onPress={onRetry}
          />
        )
      }
      style={style}
    />
  );
}
