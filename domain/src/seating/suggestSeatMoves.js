import { createRandomGenerator, pickRandomItem, shuffleItems, sumBy } from '../common/index.js';
import { pickFreeSeat, sortTablesBySize } from './assignSeats.js';
import {
  arrangeTable,
  FINAL_TABLE_NO,
  fitsFinalTable,
  getSeatsPerTable,
  getTable,
  listTables,
} from './tables.js';

function listSeatedPlayers(table) {
  return table.seats.map(({ player }) => player).filter(Boolean);
}

// Seats `player` at the shortest of `tables`. Returns the move and the tables after it.
function moveToShortestTable(tables, player, generateRandomNumber) {
  const seat = pickFreeSeat(sortTablesBySize(tables)[0], generateRandomNumber);
  const { playerId, tableNo: fromTableNo, seatNo: fromSeatNo } = player;
  return {
    move: { playerId, fromTableNo, fromSeatNo, ...seat, occupantPlayerId: null },
    tables: tables.map(({ tableNo, players, seats }) => {
      const otherPlayers = players.filter((other) => other.playerId !== playerId);
      const arrivals = tableNo === seat.tableNo ? [{ ...player, ...seat }] : [];
      return arrangeTable(tableNo, [...otherPlayers, ...arrivals], seats.length);
    }),
  };
}

function suggestTableBreak(brokenTable, targetTables, generateRandomNumber) {
  let tables = targetTables;
  const moves = shuffleItems(listSeatedPlayers(brokenTable), generateRandomNumber).map((player) => {
    const step = moveToShortestTable(tables, player, generateRandomNumber);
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

function suggestBalance(initialTables, movingPlayerId, generateRandomNumber) {
  const moves = [];
  let tables = initialTables;
  for (let table = findOverfullTable(tables); table; table = findOverfullTable(tables)) {
    const players = listSeatedPlayers(table);
    const randomPlayer = pickRandomItem(players, generateRandomNumber);
    const player = players.find(({ playerId }) => playerId === movingPlayerId) ?? randomPlayer;
    const step = moveToShortestTable(tables, player, generateRandomNumber);
    tables = step.tables;
    moves.push(step.move);
  }
  return moves.length > 0 ? { type: 'balance', tableNo: moves[0].fromTableNo, moves } : null;
}

/**
 * Returns null when the tables are balanced, or `{ type, tableNo, moves }` where `tableNo` is the
 * table that players leave. Table 1 is never broken. `movingPlayerId` chooses who leaves in a
 * `balance`. The same seating always gives the same suggestion, so two organisers agree.
 */
export function suggestSeatMoves(tournament, registrations, { movingPlayerId } = {}) {
  const tables = listTables(tournament, registrations);
  if (tables.length < 2) return null;
  const playerIds = tables.flatMap(listSeatedPlayers).map(({ playerId }) => playerId);
  const generateRandomNumber = createRandomGenerator(playerIds.join());
  const playerCount = sumBy(tables, ({ players }) => players.length);
  const brokenTable = sortTablesBySize(tables).find(({ tableNo }) => tableNo !== FINAL_TABLE_NO);
  if (playerCount <= (tables.length - 1) * getSeatsPerTable(tournament)) {
    const otherTables = tables.filter((table) => table !== brokenTable);
    return suggestTableBreak(brokenTable, otherTables, generateRandomNumber);
  }
  if (fitsFinalTable(tournament, registrations)) {
    const finalTable = getTable(tournament, registrations, FINAL_TABLE_NO);
    return suggestTableBreak(brokenTable, [finalTable], generateRandomNumber);
  }
  return suggestBalance(tables, movingPlayerId, generateRandomNumber);
}
