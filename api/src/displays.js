import { signInWithCustomToken } from 'firebase/auth';
import { REQUEST_PAIRING_CODE } from './operations/index.js';
import { awaitRequest } from './requests.js';

export function createDisplayApi({ auth, executeOperation }) {
  return {
    /** Signs this client in as a new, unpaired display. Returns the code that pairs it. */
    async signInAsDisplay() {
      const { code, customToken } = await executeOperation(REQUEST_PAIRING_CODE);
      await awaitRequest(signInWithCustomToken(auth, customToken));
      return code;
    },
  };
}
