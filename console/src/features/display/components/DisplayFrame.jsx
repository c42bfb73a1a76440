import { mdiSync } from '@mdi/js';
import { Icon, Wordmark } from '../../../components/index.js';
import { resolveCssVariables } from '../../../theme/theme.js';
import classes from './DisplayFrame.module.css';

const DARK_VARIABLES = resolveCssVariables().dark;

/** The TV's always dark backdrop and header. `isIdle` hides the pointer. */
export function DisplayFrame({ title, subtitle, isConnected, isIdle, controls, children }) {
  return (
    <main className={classes.frame} style={DARK_VARIABLES} data-idle={isIdle || undefined}>
      <header className={classes.header}>
        <div className={classes.titles}>
          <h1>{title}</h1>
          <p>{subtitle}</p>
        </div>
        <div className={classes.corner}>
          <div className={classes.wordmark}>
            <Wordmark size="1em" />
          </div>
          {controls}
        </div>
      </header>
      {!isConnected && (
        <p role="status" className={classes.connection}>
          <Icon path={mdiSync} size="1.2em" />
          Reconnecting… The clock may be out of date.
        </p>
      )}
      {children}
    </main>
  );
}

/** Fills the display with one statement. `children` are its actions. */
export function DisplayMessage({ icon, title, message, children }) {
  return (
    <div className={classes.message}>
      <Icon path={icon} size="4em" color="accent" />
      <h2>{title}</h2>
      <p>{message}</p>
      {children}
    </div>
  );
}

export function DisplaySkeleton() {
  return (
    <div role="progressbar" aria-label="Loading" className={classes.skeleton}>
      <div />
      <div />
      <div />
    </div>
  );
}
