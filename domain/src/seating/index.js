export { drawRandomSeats, findFreeSeat, pickFreeSeat } from './assignSeats.js';
export { suggestSeatMoves } from './suggestSeatMoves.js';
export {
  DEFAULT_SEATS_PER_TABLE,
  calculateSeatPosition,
  fitsFinalTable,
  formatSeat,
  formatShortSeat,
  getSeatsPerTable,
  getTable,
  isSeated,
  isValidSeat,
  listSeatablePlayers,
  listTables,
} from './tables.js';
