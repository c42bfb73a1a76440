import {
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromServer,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore';
import { estimateClockOffset } from './estimateClockOffset.js';
import { awaitRequest } from './requests.js';
import { readSnapshot } from './snapshots.js';

const HEARTBEAT_TIMEOUT_MS = 3000;

export function createConnectionApi({ auth, database }) {
  const getProbeReference = () => doc(database, 'clockProbes', auth.currentUser.uid);

  // Returns null when another device of the same user overwrote the probe before it was read.
  async function sampleClockOffset() {
    const reference = getProbeReference();
    const probeId = String(Math.random());
    const sentAt = Date.now();
    await awaitRequest(setDoc(reference, { probeId, writtenAt: serverTimestamp() }));
    const roundTripMs = Date.now() - sentAt;
    const probe = readSnapshot(await awaitRequest(getDocFromServer(reference)));
    if (probe?.probeId !== probeId || probe.isPending) return null;
    return { roundTripMs, offsetMs: Math.round(probe.writtenAt - sentAt - roundTripMs / 2) };
  }

  return {
    /** Returns server time minus device time. */
    async measureClockOffset() {
      await auth.authStateReady();
      return estimateClockOffset(sampleClockOffset);
    },

    /** Reads a document that has no listener, so only the server can answer. */
    async pingServer() {
      await auth.authStateReady();
      await awaitRequest(getDocFromServer(getProbeReference()), HEARTBEAT_TIMEOUT_MS);
    },

    /** Reopens Firestore's streams. A silently dropped stream reports no error by itself. */
    async restartConnection() {
      await disableNetwork(database);
      await enableNetwork(database);
    },
  };
}
