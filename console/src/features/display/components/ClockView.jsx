import { describeBreak, resolveChips } from '@feltnight/domain/chips';
import { formatBlinds, formatPoints } from '@feltnight/domain/common';
import { summarizeEntries } from '@feltnight/domain/tournament';
import {
  formatAnte,
  formatLevelTitle,
  useClockLevel,
  useLiveStandings,
  useOpenWindows,
} from '@feltnight/state';
import { mdiPause } from '@mdi/js';
import { Icon } from '../../../components/index.js';
import { Announcement } from './Announcement.jsx';
import { ChipRow } from './ChipRow.jsx';
import { ClockTiles } from './ClockTiles.jsx';
import classes from './ClockView.module.css';
import { Countdown } from './Countdown.jsx';
import { LeaguePanel } from './LeaguePanel.jsx';
import { SeatChangesPanel } from './SeatChangesPanel.jsx';

function Blinds({ level, isNext }) {
  const text = formatBlinds(level);
  return (
    <p className={classes.blinds} style={{ '--character-count': text.length }}>
      {isNext && 'Next '}
      <span>{text}</span> {level.ante > 0 && <small>{formatAnte(level)}</small>}
    </p>
  );
}

function Notes({ tournament, breakNote }) {
  const windows = useOpenWindows(tournament);
  if (windows.length === 0 && !breakNote) return null;
  return (
    <ul className={classes.notes}>
      {breakNote && <li className={classes.breakNote}>{breakNote}</li>}
      {windows.map((text, index) => (
        <li key={index} className={classes.window}>
          {text}
        </li>
      ))}
    </ul>
  );
}

function Clock({ tournament, clockLevel, chipSet }) {
  const { isBreak, level, levelIndex, blindLevel } = clockLevel;
  const isPaused = tournament.state === 'paused';
  const chips = resolveChips(chipSet, tournament.levels, levelIndex);
  return (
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
      <Blinds level={blindLevel} isNext={isBreak} />
      <ChipRow {...chips} />
      <Notes
        tournament={tournament}
        breakNote={isBreak && describeBreak(level, chips.leavingChips)}
      />
    </div>
  );
}

/** The display of a running or paused `tournament`. */
export function ClockView({ tournament, registrations, chipSet, isLive }) {
  const clockLevel = useClockLevel(tournament);
  const summary = summarizeEntries(tournament, registrations);
  const { rows, inputs, nextOutPoints } = useLiveStandings(tournament, registrations).data ?? {};
  const hasCaption = !clockLevel.isBreak && Number.isFinite(nextOutPoints);
  const leaguePanel = inputs?.league && rows.length > 0 && (
    <LeaguePanel
      rows={rows}
      caption={hasCaption && `Next out gets ${formatPoints(nextOutPoints)}`}
    />
  );
  return (
    <>
      <Announcement tournament={tournament} registrations={registrations} isLive={isLive} />
      <div className={classes.stage}>
        <Clock tournament={tournament} clockLevel={clockLevel} chipSet={chipSet} />
        <SeatChangesPanel
          tournament={tournament}
          registrations={registrations}
          fallback={leaguePanel}
        />
      </div>
      <ClockTiles
        tournament={tournament}
        registrations={registrations}
        clockLevel={clockLevel}
        summary={summary}
        nextOutPoints={nextOutPoints}
      />
    </>
  );
}
