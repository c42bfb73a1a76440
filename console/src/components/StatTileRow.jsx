import classes from './StatTileRow.module.css';

/** Lays out any number of StatTiles so that each line is filled. */
export function StatTileRow({ children }) {
  return <div className={classes.row}>{children}</div>;
}
