import { CHIP_COLOR_LABELS } from '@feltnight/domain/chips';
import { formatNumber } from '@feltnight/domain/common';
import { CHIP_SHAPE, chipColors, getChipFontSize } from '@feltnight/theme';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '../../../components/index.js';
import { useTheme } from '../../../theme/index.js';

const SIZE = 48;

export function PokerChip({ chip: { value, color }, isLeaving }) {
  const { colors } = useTheme();
  const { fill, text, spot } = chipColors[color];
  const label = formatNumber(value);
  return (
    <View
      accessible
      role="img"
      aria-label={`${CHIP_COLOR_LABELS[color]} ${label}${isLeaving ? ', leaving' : ''}`}
      style={[styles.chip, isLeaving && styles.leaving]}
    >
      <View style={StyleSheet.absoluteFill}>
        <Svg width={SIZE} height={SIZE} viewBox="0 0 100 100">
          <Circle {...CHIP_SHAPE.body} fill={fill} stroke={colors.border} strokeWidth={2} />
          <Circle {...CHIP_SHAPE.spots} stroke={spot} />
          <Circle {...CHIP_SHAPE.inlay} stroke={spot} opacity={0.6} />
        </Svg>
      </View>
      <Text
        size={(getChipFontSize(label) * SIZE) / 100}
        weight={700}
        allowFontScaling={false}
        style={{ color: text }}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  leaving: { transform: [{ scale: 0.8 }] },
});
