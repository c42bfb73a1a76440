export {
  CHIP_COLOR_LABELS,
  CHIP_SET_PRESETS,
  CHIP_VALUES,
  chipSetSchema,
  listChipValues,
  sortChips,
  suggestNextChip,
} from './chipSets.js';
export { describeBreak, formatColorUpNote, listLeavingValues, resolveChips } from './colorUps.js';
