import { formatBlinds, formatNumber } from '@feltnight/domain/common';
import { summarizeEntries } from '@feltnight/domain/tournament';
import { formatAnte, formatLevelTitle, useClockLevel } from '@feltnight/state';
import { mdiPause } from '@mdi/js';
import { Icon } from '../../../components/index.js';
import classes from './ClockView.module.css';
import { BreakTile, Countdown } from './Countdown.jsx';
import { SeatChangesPanel } from './SeatChangesPanel.jsx';
import { StackTile, Tile, TileRow } from './Tiles.jsx';

function NextLevelTile({ clockLevel: { isBreak, blindLevel, nextBlindLevel } }) {
  const level = isBreak ? blindLevel : nextBlindLevel;
  if (!level) return <Tile label="Last level" value="Same blinds" />;
  return (
    <Tile
      label={isBreak ? 'After the break' : 'Next level'}
      value={formatBlinds(level)}
      suffix={level.ante > 0 && formatAnte(level)}
    />
  );
}

function Blinds({ level }) {
  const text = formatBlinds(level);
  return (
    <p className={classes.blinds} style={{ '--character-count': text.length }}>
      <span>{text}</span> {level.ante > 0 && <small>{formatAnte(level)}</small>}
    </p>
  );
}

/** The display of a running or paused `tournament`. */
export function ClockView({ tournament, registrations }) {
  const clockLevel = useClockLevel(tournament);
  const { isBreak, level, blindLevel, nextBlindLevel } = clockLevel;
  const isPaused = tournament.state === 'paused';
  const summary = summarizeEntries(tournament, registrations);
  return (
    <>
      <div className={classes.stage}>
        <div
          className={classes.clock}
          data-paused={isPaused || undefined}
          data-break={isBreak || undefined}
        >
          <div className={classes.status}>
            <h2>{formatLevelTitle(clockLevel)}</h2>
            {isPaused && (
              <p role="status" className={classes.paused}>
                <Icon path={mdiPause} size="1.1em" />
                Paused
              </p>
            )}
          </div>
          <Countdown tournament={tournament} />
          {isBreak ? (
            <p className={classes.note}>{level.note || 'Stretch your legs'}</p>
          ) : (
            <Blinds level={level} />
          )}
        </div>
        <SeatChangesPanel tournament={tournament} registrations={registrations} />
      </div>
      <TileRow bigBlind={(nextBlindLevel ?? blindLevel).bigBlind} stack={summary.averageStack}>
        <NextLevelTile clockLevel={clockLevel} />
        <Tile label="Players" value={`${summary.remainingCount}/${summary.entrantCount}`} />
        <StackTile label="Average stack" chipCount={summary.averageStack} blindLevel={blindLevel} />
        <BreakTile
          tournament={tournament}
          fallback={<Tile label="Chips in play" value={formatNumber(summary.totalChips)} />}
        />
      </TileRow>
    </>
  );
}
