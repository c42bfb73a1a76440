export { useTownSearch } from './useTownSearch.js';
