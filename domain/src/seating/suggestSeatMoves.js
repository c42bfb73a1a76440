import { createRandomGenerator, pickRandomItem, shuffleItems, sumBy } from '../common/index.js';
import { pickFreeSeat, sortTablesBySize } from './assignSeats.js';
import { buildTable, getSeatsPerTable, listTables } from './tables.js';

function listSeatedPlayers(table) {
  return table.seats.map(({ player }) => player).filter(Boolean);
}

// Seats `player` at the shortest of `tables`. Returns the move and the tables after it.
function moveToShortestTable(tournament, tables, player, generateRandomNumber) {
  const seat = pickFreeSeat(sortTablesBySize(tables)[0], generateRandomNumber);
  const { playerId, tableNo: fromTableNo, seatNo: fromSeatNo } = player;
  return {
    move: { playerId, fromTableNo, fromSeatNo, ...seat },
    tables: tables.map(({ tableNo, players }) => {
      const otherPlayers = players.filter((other) => other.playerId !== playerId);
      const arrivals = tableNo === seat.tableNo ? [{ ...player, ...seat }] : [];
      return buildTable(tournament, tableNo, [...otherPlayers, ...arrivals]);
    }),
  };
}

function suggestTableBreak(tournament, initialTables, generateRandomNumber) {
  const [brokenTable, ...otherTables] = sortTablesBySize(initialTables);
  let tables = otherTables;
  const moves = shuffleItems(listSeatedPlayers(brokenTable), generateRandomNumber).map((player) => {
    const step = moveToShortestTable(tournament, tables, player, generateRandomNumber);
    tables = step.tables;
    return step.move;
  });
  return { type: 'breakTable', tableNo: brokenTable.tableNo, moves };
}

function findOverfullTable(tables) {
  const sortedTables = sortTablesBySize(tables);
  const longestTable = sortedTables[sortedTables.length - 1];
  return longestTable.players.length - sortedTables[0].players.length >= 2 ? longestTable : null;
}

function suggestBalance(tournament, initialTables, movingPlayerId, generateRandomNumber) {
  const moves = [];
  let tables = initialTables;
  for (let table = findOverfullTable(tables); table; table = findOverfullTable(tables)) {
    const players = listSeatedPlayers(table);
    const randomPlayer = pickRandomItem(players, generateRandomNumber);
    const player = players.find(({ playerId }) => playerId === movingPlayerId) ?? randomPlayer;
    const step = moveToShortestTable(tournament, tables, player, generateRandomNumber);
    tables = step.tables;
    moves.push(step.move);
  }
  return moves.length > 0 ? { type: 'balance', tableNo: moves[0].fromTableNo, moves } : null;
}

/**
 * Returns null when the tables are balanced, or `{ type, tableNo, moves }` where `tableNo` is the
 * table that players leave. `movingPlayerId` chooses who leaves it in a `balance`. The same
 * seating always gives the same suggestion, so two organisers see the same one.
 */
export function suggestSeatMoves(tournament, registrations, { movingPlayerId } = {}) {
  const tables = listTables(tournament, registrations);
  if (tables.length < 2) return null;
  const playerIds = tables.flatMap(listSeatedPlayers).map(({ playerId }) => playerId);
  const generateRandomNumber = createRandomGenerator(playerIds.join());
  const playerCount = sumBy(tables, ({ players }) => players.length);
  if (playerCount <= (tables.length - 1) * getSeatsPerTable(tournament)) {
    return suggestTableBreak(tournament, tables, generateRandomNumber);
  }
  return suggestBalance(tournament, tables, movingPlayerId, generateRandomNumber);
}
