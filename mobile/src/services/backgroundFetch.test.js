import '../../testing/mockNativeModules.js';
import BackgroundFetch from 'react-native-background-fetch';
import { registerBackgroundTask } from './backgroundFetch.js';

beforeEach(() => jest.clearAllMocks());

function registerTask(executeTask) {
  const reportError = jest.fn();
  registerBackgroundTask(executeTask, reportError);
  const [, handleEvent] = BackgroundFetch.configure.mock.lastCall;
  const [handleHeadlessEvent] = BackgroundFetch.registerHeadlessTask.mock.lastCall;
  return { handleEvent, handleHeadlessEvent, reportError };
}

test('the system is told of the end only after the task', async () => {
  const { handleEvent } = registerTask(async () => {
    expect(BackgroundFetch.finish).not.toHaveBeenCalled();
  });
  await handleEvent('task');
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task');
});

test('a failed task is reported and still finished', async () => {
  const error = new Error('Failed');
  const { handleHeadlessEvent, reportError } = registerTask(() => Promise.reject(error));
  await handleHeadlessEvent({ taskId: 'task' });
  expect(reportError).toHaveBeenCalledWith(error);
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task');
});

test('a headless timeout starts no task', async () => {
  const executeTask = jest.fn();
  await registerTask(executeTask).handleHeadlessEvent({ taskId: 'task', timeout: true });
  expect(executeTask).not.toHaveBeenCalled();
});
