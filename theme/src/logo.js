/** The logo, a poker chip with a diamond, as one even-odd path in a 48 × 48 view box. */
export const LOGO_VIEW_BOX = '0 0 48 48';

const CENTER = 24;
const EDGE_MARK_COUNT = 6;

function buildCirclePath(radius) {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${CENTER - radius} ${CENTER}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

function formatPolarPoint(radius, degrees) {
  const radians = (degrees * Math.PI) / 180;
  const x = CENTER + radius * Math.sin(radians);
  const y = CENTER - radius * Math.cos(radians);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

function buildEdgeMarkPath(markIndex) {
  const startDegrees = (markIndex * 360) / EDGE_MARK_COUNT - 15;
  const endDegrees = startDegrees + 30;
  const outerArc = `${formatPolarPoint(21.5, startDegrees)}A21.5 21.5 0 0 1 ${formatPolarPoint(21.5, endDegrees)}`;
  const innerArc = `${formatPolarPoint(17, endDegrees)}A17 17 0 0 0 ${formatPolarPoint(17, startDegrees)}`;
  return `M${outerArc}L${innerArc}Z`;
}

export const LOGO_PATH = [
  buildCirclePath(24),
  ...Array.from({ length: EDGE_MARK_COUNT }, (_, markIndex) => buildEdgeMarkPath(markIndex)),
  buildCirclePath(14.5),
  buildCirclePath(13),
  'M24 15L30 24L24 33L18 24Z',
].join('');
