import { StyleSheet } from 'react-native';
import { Icon, Row, Text } from '../../../components/index.js';

/** An arrow with the number of ranks gained or lost. Renders nothing for 0. */
export function RankChange({ rankChange }) {
  if (!rankChange) return null;
  const color = rankChange > 0 ? 'success' : 'textSecondary';
  return (
    <Row style={styles.row}>
      <Icon name={rankChange > 0 ? 'arrow-up-bold' : 'arrow-down-bold'} size={12} color={color} />
      <Text variant="caption" weight={700} color={color} isTabular>
        {Math.abs(rankChange)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { gap: 1 } });
