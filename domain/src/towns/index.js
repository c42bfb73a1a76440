export {
  MIN_TOWN_SEARCH_LENGTH,
  TOWN_DATA_CREDIT,
  formatTown,
  searchTowns,
} from './searchTowns.js';
