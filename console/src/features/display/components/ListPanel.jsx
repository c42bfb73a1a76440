import classes from './ListPanel.module.css';

/** A titled card of ListPanelRows. `caption` follows the title. */
export function ListPanel({ title, caption, className = '', children }) {
  return (
    <section aria-label={title} className={`${classes.panel} ${className}`}>
      <header>
        <h2>{title}</h2>
        {caption && <p>{caption}</p>}
      </header>
      <ul>{children}</ul>
    </section>
  );
}

export function ListPanelRow({ number, name, detail }) {
  return (
    <li className={classes.row}>
      {number && <span className={classes.number}>{number}</span>}
      <span className={classes.name}>{name}</span>
      {detail && <span className={classes.detail}>{detail}</span>}
    </li>
  );
}
