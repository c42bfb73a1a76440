import { createRange } from '../common/index.js';
import { filterByStatus } from '../tournament/entries.js';

export const DEFAULT_SEATS_PER_TABLE = 9;

export function getSeatsPerTable(tournament) {
  return tournament.seatsPerTable ?? DEFAULT_SEATS_PER_TABLE;
}

/** Returns the players who need a seat: `registered` before the start and `playing` after it. */
export function listSeatablePlayers(registrations) {
  return filterByStatus(registrations, 'registered', 'playing');
}

export function isSeated(registration) {
  return Boolean(registration.tableNo);
}

export function buildTable(tournament, tableNo, players) {
  const seats = createRange(getSeatsPerTable(tournament), 1).map((seatNo) => ({
    seatNo,
    player: players.find((player) => player.seatNo === seatNo) ?? null,
  }));
  return { tableNo, players, seats };
}

/** Returns `[{ tableNo, players, seats: [{ seatNo, player }] }]` for each occupied table. */
export function listTables(tournament, registrations) {
  const seatedPlayers = listSeatablePlayers(registrations).filter(isSeated);
  const tableNumbers = [...new Set(seatedPlayers.map(({ tableNo }) => tableNo))];
  return tableNumbers
    .sort((first, second) => first - second)
    .map((tableNo) =>
      buildTable(
        tournament,
        tableNo,
        seatedPlayers.filter((player) => player.tableNo === tableNo),
      ),
    );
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
