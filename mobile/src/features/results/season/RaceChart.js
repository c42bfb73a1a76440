import { buildRace, describeRaceLine, listRounds, layoutRace } from '@feltnight/domain/season';
import { useUser } from '@feltnight/state';
import { fontFamilies, getSeriesColorName } from '@feltnight/theme';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Polyline, Text as SvgText } from 'react-native-svg';
import { Card, Text } from '../../../components/index.js';
import { spacing, useTheme } from '../../../theme/index.js';

const LEADER_COUNT = 5;
const LANE_HEIGHT = 30;
const LABEL_WIDTH = 72;
const LABEL_HEIGHT = 16;

function AxisText({ children, ...props }) {
  const { colors } = useTheme();
  return (
    <SvgText
      fontFamily={fontFamilies[500]}
      fontSize={11}
      fill={colors.textSecondary}
      textAnchor="middle"
      {...props}
    >
      {children}
    </SvgText>
  );
}

function RaceLine({ line: { points, isFocused }, color, hasDots }) {
  return (
    <G>
      <Polyline
        points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={color}
        strokeWidth={isFocused ? 3.5 : 2}
        strokeOpacity={isFocused ? 1 : 0.6}
        strokeLinejoin="round"
      />
      {(hasDots ? points : points.slice(-1)).map(({ x, y }) => (
        <Circle key={x} cx={x} cy={y} r={isFocused ? 5 : 3.2} fill={color} />
      ))}
    </G>
  );
}

function RacePlot({ standings, width }) {
  const { colors } = useTheme();
  const userId = useUser()?.id;
  const plot = useMemo(() => {
    const race = buildRace(standings, { leaderCount: LEADER_COUNT, focusPlayerId: userId });
    return layoutRace(race, listRounds(standings), {
      width: width - LABEL_WIDTH,
      laneHeight: LANE_HEIGHT,
    });
  }, [standings, userId, width]);
  const lines = plot.lines
    .map((line, index) => ({
      ...line,
      colorName: line.isFocused ? 'accent' : getSeriesColorName(index),
    }))
    .sort((first, second) => first.isFocused - second.isFocused);
  return (
    <>
      <Svg aria-hidden width={width} height={plot.height}>
        {plot.rankTicks.map(({ rank, y }) => (
          <G key={rank}>
            <Line x1={plot.left} x2={plot.right} y1={y} y2={y} stroke={colors.border} />
            <AxisText x={0} y={y + 4} textAnchor="start">
              {rank}
            </AxisText>
          </G>
        ))}
        {plot.roundTicks.map(({ roundNumber, x }) => (
          <AxisText key={roundNumber} x={x} y={plot.height - 3}>
            {roundNumber}
          </AxisText>
        ))}
        {lines.map((line) => (
          <RaceLine
            key={line.playerId}
            line={line}
            color={colors[line.colorName]}
            hasDots={plot.hasDots}
          />
        ))}
      </Svg>
      {lines.map((line) => (
        <Text
          key={line.playerId}
          aria-label={describeRaceLine(line)}
          variant="caption"
          weight={700}
          color={line.colorName}
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
          style={[styles.label, { top: line.labelY - LABEL_HEIGHT / 2 }]}
        >
          {line.isFocused ? 'You' : line.displayName}
        </Text>
      ))}
    </>
  );
}

/** The ranks of the leaders and of the user after each round of `standings`. */
export function RaceChart({ standings }) {
  const [width, setWidth] = useState(0);
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="heading">
        Rank, night by night
      </Text>
      <View testID="race-plot" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && <RacePlot standings={standings} width={width} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  label: { position: 'absolute', right: 0, width: LABEL_WIDTH },
});
