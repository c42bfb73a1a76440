// Average glyph widths of Outfit Bold in em. The phone cannot measure a text before it draws it.
const GLYPH_WIDTHS = [
  [/[ .,:;'·!|iIjl]/, 0.28],
  [/[frt1-]/, 0.42],
  [/[mwMW@]/, 0.9],
  [/[A-ZÀ-Þ]/, 0.7],
  [/[ -\u024f]/, 0.59],
  [/[\u0250-\u0fff]/, 0.7],
];
const WIDE_GLYPH_WIDTH = 1.1;
const ELLIPSIS = '…';

function estimateGlyphWidth(glyph) {
  return GLYPH_WIDTHS.find(([pattern]) => pattern.test(glyph))?.[1] ?? WIDE_GLYPH_WIDTH;
}

/** `tracking` is the letter spacing in em. */
export function estimateTextWidth(text, size, tracking = 0) {
  return size * [...text].reduce((width, glyph) => width + estimateGlyphWidth(glyph) + tracking, 0);
}

/** Returns `{ text, size }` that fits `width`: smaller down to `minSize`, and then cut short. */
export function fitText(text, { width, size, minSize = size, tracking }) {
  const fittedSize = Math.min(size, Math.floor(width / estimateTextWidth(text, 1, tracking)));
  if (fittedSize >= minSize) return { text, size: fittedSize };
  const glyphs = [...text];
  const buildShortText = () => glyphs.join('').trimEnd() + ELLIPSIS;
  while (glyphs.length > 1 && estimateTextWidth(buildShortText(), minSize, tracking) > width) {
    glyphs.pop();
  }
  return { text: buildShortText(), size: minSize };
}
