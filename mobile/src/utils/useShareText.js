import { useServices } from '@feltnight/state';
import { useToast } from '../components/index.js';

/** Returns a function that opens the share sheet with `text`, and shows a toast if that fails. */
export function useShareText() {
  const { sharing } = useServices();
  const showToast = useToast();
  return async function shareText(text) {
    try {
      await sharing.shareText(text);
    } catch {
      showToast("Couldn't open sharing. Try again.", 'danger');
    }
  };
}
