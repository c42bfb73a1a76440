export {
  buildCardFileName,
  buildResultsCard,
  buildStandingsCard,
  describeCard,
} from './shareCards.js';
