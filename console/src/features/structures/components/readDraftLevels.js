const readNumber = (value) => Math.max(0, Math.floor(Number(value))) || 0;

/** Converts levels being edited, whose fields are text and may be invalid, to whole numbers. */
export function readDraftLevels(levels) {
  return levels.map((level) => ({
    ...level,
    durationMin: readNumber(level.durationMin),
    smallBlind: readNumber(level.smallBlind),
    bigBlind: readNumber(level.bigBlind),
    ante: readNumber(level.ante),
  }));
}
