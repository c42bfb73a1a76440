import { useDeferredValue } from 'react';
import { ControlContext, useControl } from '../hooks/controlContext.js';

/** Updates `children` in a background render, so that they do not delay the response to a tap. */
export function DeferredControl({ children }) {
  const control = useDeferredValue(useControl());
  return <ControlContext.Provider value={control}>{children}</ControlContext.Provider>;
}
