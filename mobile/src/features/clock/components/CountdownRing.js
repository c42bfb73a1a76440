import { formatCountdown, formatDate } from '@feltnight/domain/common';
import { formatLevelTitle, isFinalMinute, useClock, useServerTime } from '@feltnight/state';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Icon, Row, Text } from '../../../components/index.js';
import { useTheme } from '../../../theme/index.js';

const STROKE_WIDTH = 10;
// The ring has a fixed size, so the text inside it can grow only a little.
const MAX_FONT_SCALE = 1.2;

const APPEARANCES = {
  notStarted: { arc: 'accentBorder', title: 'textSecondary', digits: 'textSecondary' },
  paused: { arc: 'paused', title: 'warning', digits: 'text' },
  finalMinute: { arc: 'live', title: 'danger', digits: 'danger' },
  break: { arc: 'success', title: 'success', digits: 'text' },
  level: { arc: 'primary', title: 'accent', digits: 'text' },
};

function getPhase({ state }, clock) {
  if (state === 'scheduled') return 'notStarted';
  if (state === 'paused') return 'paused';
  if (isFinalMinute(clock)) return 'finalMinute';
  return clock.isBreak ? 'break' : 'level';
}

function getCaption(phase, { startsAt }, clock, nowMs) {
  if (phase === 'notStarted') {
    return {
      icon: 'calendar-clock',
      text: `Starts ${formatDate(startsAt, 'weekdayTime', nowMs)}`,
    };
  }
  if (phase === 'finalMinute') return { icon: 'timer-sand', text: 'Final minute' };
  if (clock.isBreak) return { icon: 'coffee', text: `Level ${clock.levelNumber + 1} is next` };
  if (clock.isLastLevel) return { icon: 'repeat', text: 'Last level' };
  if (clock.breakInSec === null) return { icon: 'coffee-off', text: 'No breaks ahead' };
  return { icon: 'coffee', text: `Break in ${formatCountdown(clock.breakInSec)}` };
}

function Arc({ diameter, fraction, color }) {
  const { colors } = useTheme();
  const center = diameter / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH };
  return (
    <View aria-hidden style={styles.arc}>
      <Svg width={diameter} height={diameter}>
        <Circle {...circle} stroke={colors.skeleton} />
        <Circle
          {...circle}
          stroke={colors[color]}
          strokeLinecap="round"
          strokeDasharray={[circumference * Math.min(fraction, 1), circumference]}
        />
      </Svg>
    </View>
  );
}

/** The only part of the live clock that re-renders every second. */
export function CountdownRing({ tournament, diameter }) {
  const clock = useClock(tournament);
  const nowMs = useServerTime();
  const phase = getPhase(tournament, clock);
  const appearance = APPEARANCES[phase];
  const caption = getCaption(phase, tournament, clock, nowMs);
  const hasHours = clock.remainingSec >= 3600;
  return (
    <View style={[styles.ring, { width: diameter, height: diameter }]}>
      <Arc diameter={diameter} fraction={clock.remainingFraction} color={appearance.arc} />
      <Text
        variant="label"
        size={diameter < 240 ? 14 : 16}
        weight={700}
        color={appearance.title}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {phase === 'notStarted' ? 'Not started' : formatLevelTitle(clock)}
      </Text>
      <Text
        role="timer"
        size={Math.round(diameter * (hasHours ? 0.2 : 0.275))}
        weight={700}
        color={appearance.digits}
        isTabular
        allowFontScaling={false}
        style={styles.digits}
      >
        {formatCountdown(clock.remainingSec)}
      </Text>
      <Row gap="xs">
        <Icon name={caption.icon} size={14} color="textSecondary" />
        <Text variant="caption" size={14} isTabular maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {caption.text}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  digits: { letterSpacing: 1.5 },
  arc: { position: 'absolute', top: 0, left: 0, transform: [{ rotate: '-90deg' }] },
});
