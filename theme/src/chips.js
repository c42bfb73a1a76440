/** Both apps draw a chip from these circles, in a view box of 100 by 100. */
export const CHIP_SHAPE = {
  body: { cx: 50, cy: 50, r: 49 },
  // Six dashes around the circumference of 270.2.
  spots: { cx: 50, cy: 50, r: 43, fill: 'none', strokeWidth: 7, strokeDasharray: '16 29.03' },
  inlay: { cx: 50, cy: 50, r: 36, fill: 'none', strokeWidth: 1.5, strokeDasharray: '4 3.07' },
};

/** Returns the font size at which `label` fits inside the inlay, in units of the view box. */
export function getChipFontSize(label) {
  return Math.min(30, 112 / label.length);
}
