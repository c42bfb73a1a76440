import { formatNumber } from '@feltnight/domain/common';
import { convertToBigBlinds } from '@feltnight/domain/tournament';
import classes from './Tiles.module.css';

const MIN_LONG_BIG_BLIND = 10_000;
const MIN_LONG_STACK = 1_000_000;

/** `isDense` makes the whole row smaller, as does a long `bigBlind` or `stack` in its tiles. */
export function TileRow({ bigBlind, stack, isDense = false, children }) {
  const hasLongFigures = bigBlind >= MIN_LONG_BIG_BLIND || stack >= MIN_LONG_STACK;
  return (
    <div className={classes.row} data-density={Number(hasLongFigures) + Number(isDense)}>
      {children}
    </div>
  );
}

/** With `isText`, a long `value` is truncated. */
export function Tile({ label, value, suffix, isText }) {
  return (
    <div role="group" aria-label={label} className={classes.tile} data-text={isText || undefined}>
      <p className={classes.label}>{label}</p>
      <p className={classes.value}>
        <span>{value}</span> {suffix && <small>{suffix}</small>}
      </p>
    </div>
  );
}

export function StackTile({ label, chipCount, blindLevel }) {
  if (chipCount === null) return <Tile label={label} value="–" />;
  const suffix = `${formatNumber(convertToBigBlinds(chipCount, blindLevel))} BB`;
  return <Tile label={label} value={formatNumber(chipCount)} suffix={suffix} />;
}
