import { CompactLayout } from '../compact/CompactLayout.jsx';
import { useIsCompact } from '../hooks/useIsCompact.js';
import { DialogProvider } from './DialogProvider.jsx';
import { WideLayout } from './WideLayout.jsx';

export function InProgressView() {
  return <DialogProvider>{useIsCompact() ? <CompactLayout /> : <WideLayout />}</DialogProvider>;
}
