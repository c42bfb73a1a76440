import { formatOrdinal } from '@feltnight/domain/common';
import { buildRace, describeRaceLine, layoutRace, listRounds } from '@feltnight/domain/season';
import { getSeriesColorName } from '@feltnight/theme';
import { NativeSelect } from '@mantine/core';
import { useElementSize } from '@mantine/hooks';
import { useState } from 'react';
import { getColor } from '../../../theme/theme.js';
import classes from './Season.module.css';

const LEADER_COUNT = 8;
const LANE_HEIGHT = 40;
const MAX_LABEL_WIDTH = 220;
const MIN_WIDTH = 240;

function RaceLine({ line, color, hasDots, labelBox }) {
  const { displayName, points, labelY, isFocused } = line;
  return (
    <g
      role="img"
      aria-label={describeRaceLine(line)}
      className={classes.line}
      data-focused={isFocused || undefined}
      color={color}
    >
      <polyline points={points.map(({ x, y }) => `${x},${y}`).join(' ')} />
      {points.map(({ x, y, rank, title }) => (
        <circle key={x} cx={x} cy={y} r={hasDots ? 5 : 2.5}>
          <title>{`${displayName}: ${formatOrdinal(rank)} after ${title}`}</title>
        </circle>
      ))}
      <foreignObject {...labelBox} y={labelY - 10} height={20}>
        <div className={classes.lineLabel} title={displayName}>
          {displayName}
        </div>
      </foreignObject>
    </g>
  );
}

/** The ranks of the leaders, and of any one other player, after each round of `standings`. */
export function RaceChart({ standings }) {
  const { ref, width: measuredWidth } = useElementSize();
  const [focusPlayerId, setFocusPlayerId] = useState('');
  const width = Math.max(measuredWidth, MIN_WIDTH);
  const labelWidth = Math.min(width * 0.24, MAX_LABEL_WIDTH);
  const race = buildRace(standings, { leaderCount: LEADER_COUNT, focusPlayerId });
  const plot = layoutRace(race, listRounds(standings), {
    width: width - labelWidth,
    laneHeight: LANE_HEIGHT,
  });
  const playerOptions = standings.rows.map(({ playerId, displayName, rank }) => ({
    value: playerId,
    label: `${formatOrdinal(rank)} · ${displayName}`,
  }));
  return (
    <div ref={ref}>
      <svg
        role="group"
        aria-label="Rank, night by night"
        width="100%"
        height={plot.height}
        className={classes.race}
      >
        <g aria-hidden className={classes.axes}>
          {plot.rankTicks.map(({ rank, y }) => (
            <g key={rank}>
              <line x1={plot.left} x2={plot.right} y1={y} y2={y} />
              <text y={y + 4}>{rank}</text>
            </g>
          ))}
          {plot.roundTicks.map(({ roundNumber, x }) => (
            <text key={roundNumber} x={x} y={plot.height - 3} textAnchor="middle">
              {roundNumber}
            </text>
          ))}
        </g>
        {plot.lines.map((line, index) => (
          <RaceLine
            key={line.playerId}
            line={line}
            color={getColor(line.isFocused ? 'accent' : getSeriesColorName(index))}
            hasDots={plot.hasDots}
            labelBox={{ x: width - labelWidth, width: labelWidth }}
          />
        ))}
      </svg>
      <NativeSelect
        label="Follow a player"
        mt="sm"
        maw={320}
        value={focusPlayerId}
        onChange={({ target }) => setFocusPlayerId(target.value)}
        data={[{ value: '', label: 'Only the leaders' }, ...playerOptions]}
      />
    </div>
  );
}
