import { formatBlinds, formatCountdown, formatNumber } from '@feltnight/domain/common';
import { useClock, useClockLevel } from '@feltnight/state';
import { Progress, Text } from '@mantine/core';
import { Panel } from '../../../components/index.js';
import { getColor } from '../../../theme/theme.js';
import { useControl } from '../hooks/controlContext.js';
import { ClockControls } from './ClockControls.jsx';
import classes from './ClockPanel.module.css';
import { CountdownDigits } from './CountdownDigits.jsx';
import { EntryWindows } from './EntryWindows.jsx';

function Countdown({ tournament }) {
  const { remainingSec, remainingFraction } = useClock(tournament);
  return (
    <>
      <CountdownDigits remainingSec={remainingSec} className={classes.countdown} />
      <Progress
        aria-label="Time left in the level"
        value={remainingFraction * 100}
        color={getColor(tournament.state === 'paused' ? 'paused' : 'primary')}
        bg={getColor('raised')}
        size={6}
        mt={6}
      />
    </>
  );
}

function BreakCountdown({ tournament }) {
  const { breakInSec, isBreak } = useClock(tournament);
  if (breakInSec === null || isBreak) return null;
  return (
    <>
      {' · '}
      <span style={{ whiteSpace: 'nowrap' }}>Break in {formatCountdown(breakInSec)}</span>
    </>
  );
}

function describeNextLevel(nextBlindLevel, isBreak) {
  if (!nextBlindLevel) return 'The last level repeats';
  const ante = nextBlindLevel.ante > 0 ? `, ante\u00a0${formatNumber(nextBlindLevel.ante)}` : '';
  return `${isBreak ? 'Then' : 'Next'} ${formatBlinds(nextBlindLevel)}${ante}`;
}

export function BlindSummary() {
  const { tournament } = useControl();
  const { level, isBreak, blindLevel, nextBlindLevel } = useClockLevel(tournament);
  return (
    <div className={classes.blinds}>
      <div className="label">{isBreak ? 'Blinds after the break' : 'Blinds'}</div>
      <div className={classes.blindFigures}>
        <span>{formatBlinds(blindLevel)}</span>{' '}
        {blindLevel.ante > 0 && (
          <Text
            span
            fz={20}
            fw={700}
            lh={1.3}
            c={getColor('accent')}
            style={{ whiteSpace: 'nowrap' }}
          >
            Ante {formatNumber(blindLevel.ante)}
          </Text>
        )}
      </div>
      <Text c="dimmed">
        {level.note && `${level.note} · `}
        {describeNextLevel(nextBlindLevel, isBreak)}
        <BreakCountdown tournament={tournament} />
      </Text>
      <EntryWindows />
    </div>
  );
}

export function ClockPanel({ controls = <ClockControls /> }) {
  const { tournament } = useControl();
  const { levelNumber, isBreak } = useClockLevel(tournament);
  return (
    <Panel aria-label="Clock" mb="md" className={classes.panel} data-state={tournament.state}>
      <div className={classes.time}>
        <Text component="div" className="label" fz="xs" fw={600} c={getColor('accent')}>
          {isBreak ? 'Break' : `Level ${levelNumber}`}
        </Text>
        <Countdown tournament={tournament} />
      </div>
      <BlindSummary />
      <div className={classes.controls}>{controls}</div>
    </Panel>
  );
}
