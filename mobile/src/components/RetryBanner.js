import { describeError } from '@feltnight/domain';
import { Banner } from './Banner.js';
import { Button } from './Button.js';

/** Shows the reason of a failed request with a Retry button. Renders nothing without `error`. */
export function RetryBanner({ error, onRetry, style }) {
  if (!error) return null;
  return (
    <Banner
      message={describeError(error)}
      action={<Button label="Retry" variant="secondary" isCompact onPress={onRetry} />}
      style={style}
    />
  );
}
