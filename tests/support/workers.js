import { availableParallelism } from 'node:os';

// More files at once would queue behind the Functions emulator's three processes for a function.
const MAX_WORKER_COUNT = 3;

/** Returns how many test files run at once on one emulator stack. */
export function getWorkerCount() {
  const defaultCount = Math.min(availableParallelism(), MAX_WORKER_COUNT);
  return Number(process.env.FELTNIGHT_WORKERS ?? defaultCount);
}
