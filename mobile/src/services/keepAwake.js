import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

// Android rejects both calls while the app has no activity, when there is no screen to keep on.
const ignoreRejection = () => {};

export const keepAwake = {
  activateKeepAwake: () => activateKeepAwakeAsync().catch(ignoreRejection),
  deactivateKeepAwake: () => deactivateKeepAwake().catch(ignoreRejection),
};
