import { getLevelNumber } from '@feltnight/domain/clock';
import { formatBlinds, formatCount, formatDate, formatNumber } from '@feltnight/domain/common';
import { View } from 'react-native';
import { createStyles, radii, spacing } from '../theme/index.js';
import { useIsNarrow } from '../utils/useIsNarrow.js';
import { ListCard } from './Card.js';
import { Icon } from './Icon.js';
import { Fill, Row } from './Layout.js';
import { Text } from './Text.js';

function describeLevel(level, levelNumber, startTime) {
  const parts = [
    level.isBreak ? 'Break' : `Level ${levelNumber}, blinds ${formatBlinds(level)}`,
    level.ante > 0 && `ante ${formatNumber(level.ante)}`,
    formatCount(level.durationMin, 'minute'),
    startTime && `starts at ${formatDate(startTime, 'time')}`,
    level.note,
  ];
  return parts.filter(Boolean).join(', ');
}

function LevelRow({ level, levelNumber, startTime, timeText, isCurrent, isPast, isNarrow }) {
  const styles = useStyles();
  const blindsColor = isPast ? 'textSecondary' : 'text';
  return (
    <Row
      gap="sm"
      accessible
      aria-label={describeLevel(level, levelNumber, startTime)}
      style={[styles.row, isCurrent && styles.current]}
    >
      <View style={isNarrow ? styles.narrowNumber : styles.number}>
        {level.isBreak ? (
          <Icon name="coffee" size={16} color="accent" />
        ) : (
          <Text variant="small" color="textSecondary" isTabular>
            {levelNumber}
          </Text>
        )}
      </View>
      <Fill>
        <Text variant="small" weight={700} color={level.isBreak ? 'accent' : blindsColor}>
          {level.isBreak ? 'Break' : formatBlinds(level)}
        </Text>
        {isNarrow && level.ante > 0 && (
          <Text variant="caption">Ante {formatNumber(level.ante)}</Text>
        )}
        {Boolean(level.note) && <Text variant="caption">{level.note}</Text>}
      </Fill>
      {!isNarrow && !level.isBreak && (
        <Text variant="small" color={blindsColor} isTabular>
          {level.ante ? formatNumber(level.ante) : '–'}
        </Text>
      )}
      <Text
        variant="small"
        color={level.isBreak ? 'accent' : 'textSecondary'}
        isTabular
        style={styles.time}
      >
        {timeText}
      </Text>
    </Row>
  );
}

/** Lists `levels` with their durations, or with `startTimes` (epoch ms or null) when given. */
export function LevelTable({ levels, startTimes, currentIndex = -1 }) {
  const styles = useStyles();
  // Four columns would break the numbers across lines, so the ante moves below the blinds.
  const isNarrow = useIsNarrow();
  function formatTime(level, index) {
    if (!startTimes) return level.durationMin;
    return startTimes[index] === null ? '–' : formatDate(startTimes[index], 'time');
  }
  return (
    <ListCard>
      <Row gap="sm" style={styles.row}>
        <Text variant="label" style={isNarrow ? styles.narrowNumber : styles.number}>
          {isNarrow ? '#' : 'Level'}
        </Text>
        <Fill>
          <Text variant="label">Blinds</Text>
        </Fill>
        {!isNarrow && <Text variant="label">Ante</Text>}
        <Text variant="label" style={styles.time}>
          {startTimes ? 'Starts' : 'Min'}
        </Text>
      </Row>
      {levels.map((level, index) => (
        <LevelRow
          key={index}
          level={level}
          levelNumber={getLevelNumber(levels, index)}
          startTime={startTimes?.[index]}
          timeText={formatTime(level, index)}
          isCurrent={index === currentIndex}
          isPast={index < currentIndex}
          isNarrow={isNarrow}
        />
      ))}
    </ListCard>
  );
}

const useStyles = createStyles((colors) => ({
  row: { minHeight: 38, marginHorizontal: -spacing.sm, padding: spacing.sm },
  current: { borderRadius: radii.sm, backgroundColor: colors.accentTint },
  number: { minWidth: 48 },
  narrowNumber: { minWidth: 22 },
  time: { minWidth: 52, textAlign: 'right' },
}));
