import { createRange, groupBy } from '../common/index.js';
import { filterByStatus } from '../tournament/entries.js';

export const DEFAULT_SEATS_PER_TABLE = 9;
export const FINAL_TABLE_NO = 1;

export function getSeatsPerTable(tournament) {
  return tournament.seatsPerTable ?? DEFAULT_SEATS_PER_TABLE;
}

/** The final table is table 1. It has at least as many seats as the others. */
export function getFinalTableSeatCount(tournament) {
  return Math.max(tournament.finalTableSeatCount ?? 0, getSeatsPerTable(tournament));
}

/** Returns false when table `tableNo` cannot have a seat `seatNo`, even as the final table. */
export function isValidSeat(tournament, { tableNo, seatNo }) {
  const getSeatCount = tableNo === FINAL_TABLE_NO ? getFinalTableSeatCount : getSeatsPerTable;
  return seatNo <= getSeatCount(tournament);
}

/** Returns the players who need a seat: `registered` before the start and `playing` after it. */
export function listSeatablePlayers(registrations) {
  return filterByStatus(registrations, 'registered', 'playing');
}

export function isSeated(registration) {
  return Boolean(registration.tableNo);
}

export function arrangeTable(tableNo, players, seatCount) {
  const seats = createRange(seatCount, 1).map((seatNo) => ({
    seatNo,
    player: players.find((player) => player.seatNo === seatNo) ?? null,
  }));
  return { tableNo, players, seats };
}

/** Table 1 has the final table's seats when `isFinalStage`, or while one of them is taken. */
export function buildTable(tournament, tableNo, players, { isFinalStage = false } = {}) {
  const seatsPerTable = getSeatsPerTable(tournament);
  const isFinalTable =
    tableNo === FINAL_TABLE_NO &&
    (isFinalStage || players.some(({ seatNo }) => seatNo > seatsPerTable));
  const seatCount = isFinalTable ? getFinalTableSeatCount(tournament) : seatsPerTable;
  return arrangeTable(tableNo, players, seatCount);
}

/** Returns true when everyone who needs a seat fits at the final table. */
export function fitsFinalTable(tournament, registrations) {
  return listSeatablePlayers(registrations).length <= getFinalTableSeatCount(tournament);
}

/** Returns `{ tableNo, players, seats: [{ seatNo, player }] }`, also for an empty table. */
export function getTable(tournament, registrations, tableNo) {
  const players = listSeatablePlayers(registrations).filter((player) => player.tableNo === tableNo);
  const isFinalStage = fitsFinalTable(tournament, registrations);
  return buildTable(tournament, tableNo, players, { isFinalStage });
}

/** Returns the `getTable` result of each occupied table. */
export function listTables(tournament, registrations) {
  const seatedPlayers = listSeatablePlayers(registrations).filter(isSeated);
  const isFinalStage = fitsFinalTable(tournament, registrations);
  return [...groupBy(seatedPlayers, ({ tableNo }) => tableNo)]
    .map(([tableNo, players]) => buildTable(tournament, tableNo, players, { isFinalStage }))
    .sort((first, second) => first.tableNo - second.tableNo);
}

export function formatSeat({ tableNo, seatNo }) {
  return `table ${tableNo}, seat ${seatNo}`;
}

export function formatShortSeat({ tableNo, seatNo }) {
  return `T${tableNo} · ${seatNo}`;
}

/**
 * Returns the centre of a seat on the rim of an oval table, as fractions of the table's width
 * and height. Seat 1 is at the bottom centre and numbers run clockwise.
 */
export function calculateSeatPosition(seatNo, seatCount) {
  const angle = Math.PI / 2 + (2 * Math.PI * (seatNo - 1)) / seatCount;
  // An exponent below 1 flattens the ellipse towards the table's rounded rectangle.
  const projectAxis = (value, exponent) =>
    0.5 + (Math.sign(value) * Math.abs(value) ** exponent) / 2;
  return { x: projectAxis(Math.cos(angle), 1), y: projectAxis(Math.sin(angle), 0.7) };
}
