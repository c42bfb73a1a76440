import { createApi } from './createApi.js';

/** Returns `createApi(getOptions())`, but loads and starts Firebase only at its first use. */
export function createLazyApi(getOptions) {
  let api;
  function getMethod(_, name) {
    api ??= createApi(getOptions());
    return api[name];
  }
  return new Proxy({}, { get: getMethod });
}
