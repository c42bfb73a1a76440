import { disableNetwork, doc, enableNetwork, serverTimestamp } from 'firebase/firestore';
import { estimateClockOffset } from './estimateClockOffset.js';
import { startTimeout } from './timers.js';
import { fetchCurrentDocument, setDocument } from './transactions.js';

export const PING_URL = 'https://firestore.googleapis.com/generate_204';
const PING_TIMEOUT_MS = 8000;

export function createConnectionApi({ auth, database }, emulators) {
  const pingUrl = emulators ? `http://${emulators.host}:${emulators.ports.firestore}/` : PING_URL;

  // Returns null when another device of the same user overwrote the probe before it was read.
  async function sampleClockOffset() {
    const reference = doc(database, 'clockProbes', auth.currentUser.uid);
    const probeId = String(Math.random());
    const sentAt = Date.now();
    await setDocument(reference, { probeId, writtenAt: serverTimestamp() });
    const roundTripMs = Date.now() - sentAt;
    const probe = await fetchCurrentDocument(reference);
    if (probe?.probeId !== probeId) return null;
    return { roundTripMs, offsetMs: Math.round(probe.writtenAt - sentAt - roundTripMs / 2) };
  }

  return {
    /** Returns server time minus device time. `onFirstSample(offsetMs)` gets a rough value sooner. */
    async measureClockOffset(onFirstSample) {
      await auth.authStateReady();
      return estimateClockOffset(sampleClockOffset, onFirstSample);
    },

    /**
     * Resolves when Firestore's host sends any HTTP response. It needs no user and reads no
     * document. With credentials, a browser sends it on the connection that the listeners use.
     */
    async pingServer() {
      const controller = new AbortController();
      const cancelTimeout = startTimeout(() => controller.abort(), PING_TIMEOUT_MS);
      const options = { mode: 'no-cors', cache: 'no-store', credentials: 'include' };
      await fetch(pingUrl, { ...options, signal: controller.signal }).finally(cancelTimeout);
    },

    /** Reopens Firestore's streams. A silently dropped stream reports no error by itself. */
    async restartConnection() {
      await disableNetwork(database);
      await enableNetwork(database);
    },
  };
}
