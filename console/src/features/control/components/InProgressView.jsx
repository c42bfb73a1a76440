import { memo } from 'react';
import { useIsCompact } from '../../../hooks/useIsCompact.js';
import { CompactLayout } from '../compact/CompactLayout.jsx';
import { DialogProvider } from './DialogProvider.jsx';
import { WideLayout } from './WideLayout.jsx';

// Memoized, so that a command renders only the parts that read the tournament.
export const InProgressView = memo(function InProgressView() {
  return <DialogProvider>{useIsCompact() ? <CompactLayout /> : <WideLayout />}</DialogProvider>;
});
