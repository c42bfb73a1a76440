import { useIdle } from '@mantine/hooks';
import { mdiSync } from '@mdi/js';
import { Icon, Wordmark } from '../../../components/index.js';
import { usePageTitle } from '../../../hooks/usePageTitle.js';
import { useWakeLock } from '../../../hooks/useWakeLock.js';
import { resolveCssVariables } from '../../../theme/theme.js';
import classes from './DisplayFrame.module.css';

const DARK_VARIABLES = resolveCssVariables().dark;
const IDLE_TIMEOUT_MS = 4000;

/** The TV's always dark backdrop and header. The pointer and `controls` hide while idle. */
export function DisplayFrame({ title, subtitle, isStale, controls, children }) {
  const isIdle = useIdle(IDLE_TIMEOUT_MS, { initialState: false });
  useWakeLock();
  usePageTitle(title);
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
      {isStale && (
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
