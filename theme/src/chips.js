/** Both apps draw a chip from these circles, in a view box of 100 by 100. */
export const CHIP_SHAPE = {
  body: { cx: 50, cy: 50, r: 49 },
  // Six dashes around the circumference of 279.6.
  spots: { cx: 50, cy: 50, r: 44.5, fill: 'none', strokeWidth: 9, strokeDasharray: '16 30.6' },
  inlay: { cx: 50, cy: 50, r: 36, fill: 'none', strokeWidth: 1.5, strokeDasharray: '4 3.07' },
};

/** Returns the font size at which `label` fits inside the inlay, in units of the view box. */
export function getChipFontSize(label) {
  return Math.min(30, 112 / label.length);
}
