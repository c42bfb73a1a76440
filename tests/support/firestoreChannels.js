import { HOST } from '../../dev/settings.js';
import { ports } from './stack.js';

const SESSION_PARAMETERS = ['VER', 'database', 'gsessionid', 'SID'];

function buildTerminationUrl({ pathname, searchParams }) {
  const session = [...searchParams].filter(([name]) => SESSION_PARAMETERS.includes(name));
  const query = new URLSearchParams([...session, ['TYPE', 'terminate']]);
  return `http://${HOST}:${ports.firestore}${pathname}?${query}`;
}

/**
 * Records the Listen channels of a browser `context`, and returns a function that terminates them.
 * The emulator keeps the channel of a closed page and queues messages on it at every later write,
 * which slows a long run until it stalls.
 */
export function trackListenChannels(context) {
  const urlsBySessionId = new Map();
  context.on('request', (request) => {
    const url = new URL(request.url());
    const sessionId = url.searchParams.get('SID');
    if (sessionId && url.pathname.endsWith('/Listen/channel')) urlsBySessionId.set(sessionId, url);
  });
  return function terminateChannels() {
    const urls = [...urlsBySessionId.values()].map(buildTerminationUrl);
    return Promise.all(urls.map((url) => fetch(url, { method: 'POST' })));
  };
}
