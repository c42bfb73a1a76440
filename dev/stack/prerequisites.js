import { execa } from 'execa';
import { isPortInUse } from './ports.js';

const PROGRAMS = [
  { name: 'java', advice: 'Install a JDK, version 17 or later.' },
  { name: 'firebase', advice: 'Install it with "npm install -g firebase-tools@14".' },
];

async function isOnPath(programName) {
  const { failed } = await execa('which', [programName], { reject: false });
  return !failed;
}

/** Throws a one-line error for the first missing program or taken port of `portsByName`. */
export async function assertPrerequisites(portsByName) {
  for (const { name, advice } of PROGRAMS) {
    if (!(await isOnPath(name))) throw new Error(`${name} is not on PATH. ${advice}`);
  }
  for (const [name, port] of Object.entries(portsByName)) {
    if (await isPortInUse(port)) {
      throw new Error(`Port ${port} (${name}) is in use. Stop the program that listens on it.`);
    }
  }
}
