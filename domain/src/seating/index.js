export { drawRandomSeats, findFreeSeat, pickFreeSeat } from './assignSeats.js';
export * from './suggestSeatMoves.js';
export * from './tables.js';
