/** Points are added as integer hundredths, so that sums have no floating-point error. */
export function convertToHundredths(points) {
  return Math.round(points * 100);
}

/** Returns the nearest integer when `value` differs from it only by floating-point error. */
export function snapToInteger(value) {
  const integer = Math.round(value);
  const tolerance = Math.max(1e-9, Math.abs(value) * 1e-14);
  return Math.abs(value - integer) < tolerance ? integer : value;
}

/** Ignores floating-point error, so 1.005 to two decimals is 1.01. Never returns -0. */
export function roundHalfUp(value, decimalCount = 0) {
  const scale = 10 ** decimalCount;
  return Math.floor(snapToInteger(value * scale + 0.5)) / scale + 0;
}

export function roundPoints(points) {
  return roundHalfUp(points, 2);
}
