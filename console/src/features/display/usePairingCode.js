import { MINUTE_MS } from '@feltnight/domain/common';
import { PAIRING_CODE_LIFETIME_MS } from '@feltnight/domain/displays';
import { useApi, useRequest } from '@feltnight/state';
import { useEffect, useEffectEvent, useState } from 'react';

const RETRY_DELAY_MS = 10_000;
// A timer, not a time of day, because a TV's own clock is often wrong.
const RENEWAL_DELAY_MS = PAIRING_CODE_LIFETIME_MS - MINUTE_MS / 4;

/** Returns `{ code, error }`. While mounted, it renews the code and retries a failed request. */
export function usePairingCode() {
  const request = useRequest(useApi().signInAsDisplay);
  const [outcome, setOutcome] = useState({ delayMs: 0 });
  const requestCode = useEffectEvent(async () => {
    const { value: code, error } = await request.execute();
    setOutcome({ code, error, delayMs: code ? RENEWAL_DELAY_MS : RETRY_DELAY_MS });
  });

  useEffect(() => {
    const timer = setTimeout(() => requestCode(), outcome.delayMs);
    return () => clearTimeout(timer);
  }, [outcome]);

  return outcome;
}
