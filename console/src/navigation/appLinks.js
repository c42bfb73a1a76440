import { matchPath } from 'react-router';

export const APP_SCHEME = 'feltnight://';

// The console's paths that the phone app has a screen for.
const SHARED_PATH_PATTERNS = [
  '/clubs/:clubId',
  '/clubs/:clubId/standings',
  '/clubs/:clubId/tournaments/:tournamentId',
  '/clubs/:clubId/tournaments/:tournamentId/results',
];

/** `buildAppUrl('/join/ABC')` returns `feltnight://join/ABC`. */
export function buildAppUrl(pathname) {
  return APP_SCHEME + pathname.slice(1);
}

/** Returns true when the phone app has a screen at `pathname`. */
export function isAppPath(pathname) {
  const isCreationForm = /\/(new|enter-result)$/.test(pathname);
  return !isCreationForm && SHARED_PATH_PATTERNS.some((pattern) => matchPath(pattern, pathname));
}
