import { parseMagicLinkToken } from '@feltnight/domain';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

/**
 * Returns a promise of the last deep link that arrived before `isReady`, the one that started the
 * app included. After the first render with `isReady`, the link counts as opened and is dropped.
 */
export function useDeferredLink(isReady) {
  const [deferredLink, setDeferredLink] = useState(() => Linking.getInitialURL());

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
