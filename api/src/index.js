export { createApi } from './createApi.js';
