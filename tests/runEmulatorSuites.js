// Runs the suites that need the emulators on one shared stack, then checks the indexes they used.
import { execa } from 'execa';
import { ROOT_DIRECTORY } from '../dev/stack/environment.js';
import startBackend from './support/startBackend.js';

const SCRIPT_NAMES = ['test:rules', 'test:integration', 'test:e2e', 'test:indexes'];

const stopBackend = await startBackend();
for (const scriptName of SCRIPT_NAMES) {
  const options = { cwd: ROOT_DIRECTORY, stdio: 'inherit', reject: false };
  const { failed } = await execa('npm', ['run', scriptName], options);
  if (failed) process.exitCode = 1;
}
await stopBackend();
