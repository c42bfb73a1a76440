import { RefusalError } from '@feltnight/domain/common';
import { networkStatus } from '../../../console/src/services/networkStatus.js';

function requestPosition() {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      () => reject(new RefusalError('location-denied', 'Location is switched off for Feltnight.')),
    );
  });
}

/** Fakes of the native services. Calls are appended to `globalThis.feltnightCalls` for tests. */
export function createBrowserServices() {
  const calls = [];
  globalThis.feltnightCalls = calls;
  const createRecorder = (name) => async (argument) => {
    calls.push({ name, argument });
    console.info(name, argument ?? '');
  };
  return {
    networkStatus,
    appearance: { setThemeName: () => {} },
    location: { requestPosition },
    SkeletonPlaceholder: ({ children }) => children,
    crashReporter: { reportError: console.error },
    keepAwake: {
      activateKeepAwake: createRecorder('activateKeepAwake'),
      deactivateKeepAwake: createRecorder('deactivateKeepAwake'),
    },
    alerts: {
      vibrateDevice: createRecorder('vibrateDevice'),
      playChime: createRecorder('playChime'),
    },
    sharing: {
      shareText: createRecorder('shareText'),
      shareView: (view, fileName) =>
        createRecorder('shareView')({ fileName, text: view.innerText }),
    },
  };
}
