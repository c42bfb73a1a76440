import { convertToBigBlinds, formatNumber } from '@feltnight/domain';
import classes from './Tiles.module.css';

export function TileRow({ children }) {
  return <div className={classes.row}>{children}</div>;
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
