import { formatCountdown } from '@feltnight/domain/common';
import { isFinalMinute, useClock } from '@feltnight/state';
import classes from './ClockView.module.css';
import { Tile } from './Tiles.jsx';

export function Countdown({ tournament }) {
  const clock = useClock(tournament);
  const isUrgent = tournament.state === 'running' && isFinalMinute(clock);
  return (
    <div className={classes.countdown} data-urgent={isUrgent || undefined}>
      <div className={classes.digits}>
        <p role="timer" data-hours={clock.remainingSec >= 3600 || undefined}>
          {formatCountdown(clock.remainingSec)}
        </p>
      </div>
      <div className={classes.track}>
        <div style={{ width: `${Math.min(clock.remainingFraction, 1) * 100}%` }} />
      </div>
    </div>
  );
}

/** The time to the next break, or `fallback` during a break and when none is left. */
export function BreakTile({ tournament, fallback }) {
  const { breakInSec, isBreak } = useClock(tournament);
  if (isBreak || breakInSec === null) return fallback;
  const value = <span className="tabular">{formatCountdown(breakInSec)}</span>;
  return <Tile label="Break in" value={value} />;
}
