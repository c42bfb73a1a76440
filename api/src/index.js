export { createApi } from './createApi.js';
export { createLazyApi } from './createLazyApi.js';
