import BackgroundFetch from 'react-native-background-fetch';

// The shortest interval that either system allows. iOS chooses its own times, often hours apart.
const FETCH_INTERVAL_MIN = 15;

/** Runs `executeTask` periodically while the app is suspended, and on Android after it has ended. */
export function registerBackgroundTask(executeTask, reportError) {
  const finishTask = (taskId) => BackgroundFetch.finish(taskId);

  async function runTask(taskId) {
    await executeTask().catch(reportError);
    finishTask(taskId);
  }

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finishTask(taskId) : runTask(taskId),
  );
  const options = {
    minimumFetchInterval: FETCH_INTERVAL_MIN,
    requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
    enableHeadless: true,
    startOnBoot: true,
    stopOnTerminate: false,
  };
  // It rejects when the user has switched background refresh off, which is their choice.
  BackgroundFetch.configure(options, runTask, finishTask).catch(() => {});
}
