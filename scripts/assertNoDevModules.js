import path from 'node:path';
import { ROOT_DIRECTORY } from './settings.js';

function isDevModule(modulePath) {
  const segments = path.relative(ROOT_DIRECTORY, modulePath).split(path.sep);
  return (
    !segments.includes('node_modules') &&
    segments.some((name) => name === 'dev' || name === 'testing')
  );
}

/** Throws when any of the absolute `modulePaths` lies in one of our `dev/` or `testing/` directories. */
export function assertNoDevModules(bundleName, modulePaths) {
  if (modulePaths.length === 0) throw new Error(`The ${bundleName} bundle lists no modules`);
  const devModulePaths = modulePaths.filter(isDevModule);
  if (devModulePaths.length > 0) {
    throw new Error(`The ${bundleName} bundle contains dev code: ${devModulePaths.join(', ')}`);
  }
}
