import { parseMagicLinkToken } from '@feltnight/domain/accounts';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

/**
 * Returns a promise of the last deep link that arrived before `isReady`, starting with `launchLink`.
 * After the first render with `isReady`, the link counts as opened and is dropped.
 */
export function useDeferredLink(launchLink, isReady) {
  const [deferredLink, setDeferredLink] = useState(launchLink);

  useEffect(() => {
    if (isReady) {
      setDeferredLink(Promise.resolve(null));
      return undefined;
    }
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (!parseMagicLinkToken(url)) setDeferredLink(Promise.resolve(url));
    });
    return () => subscription.remove();
  }, [isReady]);

  return deferredLink;
}
