import { execa } from 'execa';
import { isPortInUse } from './ports.js';

// macOS has a `java` on PATH even without a JDK, so only running it shows that it works.
const PROGRAMS = [
  { name: 'java', command: ['java', '-version'], advice: 'Install a JDK, version 17 or later.' },
  {
    name: 'firebase',
    command: ['which', 'firebase'],
    advice: 'Install it with "npm install -g firebase-tools@14".',
  },
];

/** Throws a one-line error for the first missing program or taken port of `portsByName`. */
export async function assertPrerequisites(portsByName) {
  for (const { name, command, advice } of PROGRAMS) {
    const { failed } = await execa({ reject: false })`${command}`;
    if (failed) throw new Error(`${name} is not on PATH. ${advice}`);
  }
  for (const [name, port] of Object.entries(portsByName)) {
    if (await isPortInUse(port)) {
      throw new Error(`Port ${port} (${name}) is in use. Stop the program that listens on it.`);
    }
  }
}
