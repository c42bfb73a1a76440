import { useServices } from '@feltnight/state';
import { Linking } from 'react-native';
import { useToast } from '../components/index.js';

/** Returns a function that opens a `path` of the Feltnight website in the browser. */
export function useOpenWebPage() {
  const { webUrl } = useServices();
  const showToast = useToast();
  return async function openWebPage(path) {
    try {
      await Linking.openURL(`${webUrl}${path}`);
    } catch {
      showToast(`Open ${webUrl}${path} in a browser.`, 'warning');
    }
  };
}
