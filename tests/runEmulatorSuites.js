// Runs the suites that need the emulators. Each group gets a new stack, because the emulator slows
// as its data grows, and ends with a check of the indexes that its queries used.
import { execa } from 'execa';
import { getPorts } from '../dev/settings.js';
import { getTestPortOffset, ROOT_DIRECTORY } from '../dev/stack/environment.js';
import { serveWebBuilds } from '../dev/stack/webBuilds.js';
import startBackend from './support/startBackend.js';

async function runScripts(argumentLists) {
  const stopBackend = await startBackend();
  for (const scriptArguments of [...argumentLists, ['test:indexes']]) {
    const options = { cwd: ROOT_DIRECTORY, stdio: 'inherit', reject: false };
    const { failed } = await execa('npm', ['run', ...scriptArguments], options);
    if (failed) process.exitCode = 1;
  }
  await stopBackend();
}

const [stopWebBuilds] = await Promise.all([
  serveWebBuilds(getPorts(getTestPortOffset())),
  runScripts([['test:rules'], ['test:integration']]),
]);
await runScripts([
  ['test:e2e', '--', '--grep-invert', '@deadline'],
  // A test of a promised time limit runs alone, once the functions have started.
  ['test:e2e', '--', '--grep', '@deadline', '--workers', '1'],
]);
await stopWebBuilds();
