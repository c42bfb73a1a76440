import { formatNumber } from '@feltnight/domain/common';
import { convertToBigBlinds } from '@feltnight/domain/tournament';
import classes from './Tiles.module.css';

const MIN_LONG_BIG_BLIND = 10_000;
const MIN_LONG_STACK = 1_000_000;

/** `bigBlind` and `stack` are the figures in its tiles. Long ones make the whole row smaller. */
export function TileRow({ bigBlind, stack, children }) {
  const isDense = bigBlind >= MIN_LONG_BIG_BLIND || stack >= MIN_LONG_STACK;
  return (
    <div className={classes.row} data-dense={isDense || undefined}>
      {children}
    </div>
  );
}

export function Tile({ label, value, suffix }) {
  return (
    <div role="group" aria-label={label} className={classes.tile}>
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
