export { drawRandomSeats, findFreeSeat } from './assignSeats.js';
export * from './suggestSeatMoves.js';
export * from './tables.js';
