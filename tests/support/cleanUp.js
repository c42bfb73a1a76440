const cleanUpFunctions = [];

/** Registers `cleanUp` to run after the current test. */
export function deferCleanUp(cleanUp) {
  cleanUpFunctions.push(cleanUp);
}

export async function runCleanUp() {
  await Promise.all(cleanUpFunctions.splice(0).map((cleanUp) => cleanUp()));
}
