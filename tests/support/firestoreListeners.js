// The emulator keeps running the listeners of a closed page, and queues their results at every
// later write, until a long run stalls. Terminating the WebChannel does not stop them either, so
// this module sends the `removeTarget` messages that the page did not.
import { HOST } from '../../dev/settings.js';
import { ports } from './stack.js';

/** Stores the messages of a WebChannel request in `messages`, at their offsets in the channel. */
function recordMessages(messages, request) {
  const form = new URLSearchParams(request.postData() ?? '');
  for (let index = 0; index < Number(form.get('count')); index += 1) {
    messages[Number(form.get('ofs')) + index] = JSON.parse(form.get(`req${index}___data__`));
  }
  return messages;
}

function listActiveTargetIds(messages) {
  const targetIds = new Set();
  messages.forEach(({ addTarget, removeTarget }) => {
    if (addTarget) targetIds.add(addTarget.targetId);
    else targetIds.delete(removeTarget);
  });
  return [...targetIds];
}

async function removeTargets({ url: { pathname, searchParams }, messages }) {
  const database = searchParams.get('database');
  const targetIds = listActiveTargetIds(messages);
  const body = new URLSearchParams({ count: targetIds.length, ofs: messages.length });
  targetIds.forEach((removeTarget, index) => {
    body.set(`req${index}___data__`, JSON.stringify({ database, removeTarget }));
  });
  const SID = searchParams.get('SID');
  const query = new URLSearchParams({ VER: 8, database, SID, RID: 1, AID: 0 });
  await fetch(`http://${HOST}:${ports.firestore}${pathname}?${query}`, { method: 'POST', body });
}

/** Records the Firestore listeners of a browser `context`. Returns a function that removes them. */
export function trackListeners(context) {
  const channelsBySessionId = new Map();
  let openingMessages = [];
  context.on('request', (request) => {
    const url = new URL(request.url());
    if (!url.pathname.endsWith('/Listen/channel')) return;
    const sessionId = url.searchParams.get('SID');
    if (!sessionId) {
      // The request that opens a channel has messages, but no session id yet.
      openingMessages = recordMessages([], request);
      return;
    }
    if (!channelsBySessionId.has(sessionId)) {
      channelsBySessionId.set(sessionId, { url, messages: openingMessages });
    }
    recordMessages(channelsBySessionId.get(sessionId).messages, request);
  });
  // The emulator can close the connection instead of answering for a channel that it has dropped.
  return () => Promise.allSettled([...channelsBySessionId.values()].map(removeTargets));
}
