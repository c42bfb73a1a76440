export { calculateHeadToHead, sumKnockouts } from './headToHead.js';
export {
  describeOwnMovement,
  describeShortScope,
  findRoundIndex,
  listRanksAfter,
} from './movement.js';
export { buildRace, describeRaceLine, layoutRace } from './race.js';
export {
  countGridDecimals,
  describeGridCell,
  hasRounds,
  listGridCells,
  listRounds,
} from './roundGrid.js';
export { describeSeasonPosition, describeSeasonProgress } from './seasonProgress.js';
