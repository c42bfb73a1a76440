import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../theme/index.js';

/** Fills its parent with the table's green. The parent clips it with `overflow: 'hidden'`. */
export function TableSurface({ centerX = '50%', centerY = '50%', radius = '65%' }) {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient
            id={gradientId}
            cx={centerX}
            cy={centerY}
            fx={centerX}
            fy={centerY}
            r={radius}
          >
            <Stop offset="0" stopColor={colors.tableCenter} />
            <Stop offset="1" stopColor={colors.tableEdge} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
