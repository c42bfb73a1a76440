import { createRange, pickRandomItem, shuffleItems } from '../common/index.js';
import { buildTable, getFinalTableSeatCount, getSeatsPerTable, listTables } from './tables.js';

/** Returns a random `{ playerId, tableNo, seatNo }` for each player, on the fewest even tables. */
export function drawRandomSeats(tournament, players, generateRandomNumber) {
  const finalSeatCount = getFinalTableSeatCount(tournament);
  const seatsPerTable =
    players.length <= finalSeatCount ? finalSeatCount : getSeatsPerTable(tournament);
  const tableCount = Math.ceil(players.length / seatsPerTable);
  const seatOrders = createRange(tableCount).map(() =>
    shuffleItems(createRange(seatsPerTable, 1), generateRandomNumber),
  );
  // Sorting first makes the draw independent of the order in which `players` were read.
  const playerIds = players.map(({ playerId }) => playerId).sort();
  return shuffleItems(playerIds, generateRandomNumber).map((playerId, index) => ({
    playerId,
    tableNo: (index % tableCount) + 1,
    seatNo: seatOrders[index % tableCount][Math.floor(index / tableCount)],
  }));
}

/** Returns `tables` by ascending player count. Of equal tables the higher number comes first. */
export function sortTablesBySize(tables) {
  return [...tables].sort(
    (first, second) =>
      first.players.length - second.players.length || second.tableNo - first.tableNo,
  );
}

/** Returns a random free `{ tableNo, seatNo }` of the table, or null when it is full. */
export function pickFreeSeat({ tableNo, seats }, generateRandomNumber) {
  const freeSeats = seats.filter(({ player }) => !player);
  if (freeSeats.length === 0) return null;
  return { tableNo, seatNo: pickRandomItem(freeSeats, generateRandomNumber).seatNo };
}

/** Returns a random free seat at the shortest table, or at a new table when all are full. */
export function findFreeSeat(tournament, registrations, generateRandomNumber) {
  const tables = listTables(tournament, registrations);
  const [shortestTable] = sortTablesBySize(tables);
  const freeSeat = shortestTable && pickFreeSeat(shortestTable, generateRandomNumber);
  if (freeSeat) return freeSeat;
  const unusedTableNo = createRange(tables.length + 1, 1).find((tableNo) =>
    tables.every((table) => table.tableNo !== tableNo),
  );
  return pickFreeSeat(buildTable(tournament, unusedTableNo, []), generateRandomNumber);
}
