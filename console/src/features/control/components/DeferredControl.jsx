import { useDeferredValue } from 'react';
import { ControlContext, useControl } from '../hooks/controlContext.js';

/** Updates `children` in a background render, so that a tap is answered before they catch up. */
export function DeferredControl({ children }) {
  const control = useDeferredValue(useControl());
  return <ControlContext.Provider value={control}>{children}</ControlContext.Provider>;
}
