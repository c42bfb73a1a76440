export { drawRandomSeats, findFreeSeat, pickFreeSeat } from './assignSeats.js';
export { suggestSeatMoves } from './suggestSeatMoves.js';
export {
  DEFAULT_SEATS_PER_TABLE,
  FINAL_TABLE_NO,
  arrangeTable,
  buildTable,
  calculateSeatPosition,
  fitsFinalTable,
  formatSeat,
  formatShortSeat,
  getFinalTableSeatCount,
  getSeatsPerTable,
  getTable,
  isSeated,
  isValidSeat,
  listSeatablePlayers,
  listTables,
} from './tables.js';
