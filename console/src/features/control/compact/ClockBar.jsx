import { formatBlinds, formatNumber } from '@feltnight/domain/common';
import { listEntrants, listRemainingPlayers } from '@feltnight/domain/tournament';
import { useClock, useClockLevel } from '@feltnight/state';
import { CountdownDigits } from '../clock/CountdownDigits.jsx';
import { PauseButton } from '../clock/PauseButton.jsx';
import { useControl } from '../hooks/controlContext.js';
import classes from './Compact.module.css';

function Countdown({ tournament }) {
  const { remainingSec } = useClock(tournament);
  return <CountdownDigits remainingSec={remainingSec} className={classes.countdown} />;
}

export function ClockBar() {
  const { tournament, registrations } = useControl();
  const { levelNumber, isBreak, blindLevel } = useClockLevel(tournament);
  return (
    <section aria-label="Clock" className={classes.clockBar} data-state={tournament.state}>
      <div className={classes.readout}>
        <Countdown tournament={tournament} />
        <div className={classes.level}>
          <div className={classes.levelLabel}>
            {tournament.state === 'paused' && 'Paused · '}
            {isBreak ? 'Break' : `Level\u00a0${levelNumber}`} ·{' '}
            {listRemainingPlayers(registrations).length}/{listEntrants(registrations).length}
          </div>
          <span className={classes.blinds}>{formatBlinds(blindLevel)}</span>{' '}
          {blindLevel.ante > 0 && (
            <span className={classes.ante}>Ante {formatNumber(blindLevel.ante)}</span>
          )}
        </div>
      </div>
      <PauseButton isIconOnly />
    </section>
  );
}
