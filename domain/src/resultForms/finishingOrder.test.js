import { expect, test } from 'vitest';
import {
  convertOrderToRanking,
  convertResultsToOrder,
  mapOrderPositions,
  removeFromOrder,
  swapInOrder,
  toggleTie,
} from './finishingOrder.js';

const POSITIONS = { maya: 1, priya: 2, tom: 2, ines: 4 };
const ORDER = convertResultsToOrder(
  Object.entries(POSITIONS).map(([playerId, finishPosition]) => ({ playerId, finishPosition })),
);

const getPositions = (order) => Object.fromEntries(mapOrderPositions(order));

test('an order keeps the positions of its results', () => {
  expect(getPositions(ORDER)).toEqual(POSITIONS);
});

test('the ranking names the later player of a tie', () => {
  expect(convertOrderToRanking(ORDER)).toEqual({
    rankedPlayerIds: ['maya', 'priya', 'tom', 'ines'],
    tiedPlayerIds: ['tom'],
  });
});

test.each([
  ['maya', { priya: 1, tom: 1, ines: 3 }],
  ['priya', { maya: 1, tom: 2, ines: 3 }],
  ['tom', { maya: 1, priya: 2, ines: 3 }],
])('removing %s closes up the others', (playerId, expectedPositions) => {
  expect(getPositions(removeFromOrder(ORDER, playerId))).toEqual(expectedPositions);
});

test('a swap leaves a tie at its position', () => {
  expect(getPositions(swapInOrder(ORDER, 2, 3))).toEqual({ maya: 1, priya: 2, ines: 2, tom: 4 });
});

test('toggling breaks a tie', () => {
  expect(getPositions(toggleTie(ORDER, 'tom'))).toEqual({ maya: 1, priya: 2, tom: 3, ines: 4 });
});

test('the first player has nobody to tie with', () => {
  expect(toggleTie(ORDER, 'maya')).toEqual(ORDER);
});
