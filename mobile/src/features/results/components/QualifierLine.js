import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Text } from '../../../components/index.js';
import { spacing, useTheme } from '../../../theme/index.js';

/** The line under the players who reach the final. iOS cannot dash a single border, hence SVG. */
export function QualifierLine({ label }) {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <Svg aria-hidden width="100%" height={2}>
        <Line
          x1="0"
          x2="100%"
          y1="1"
          y2="1"
          stroke={colors.success}
          strokeWidth={2}
          strokeDasharray="6 4"
        />
      </Svg>
      <Text variant="label" color="success" weight={700} align="center">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.xs, paddingBottom: spacing.sm } });
