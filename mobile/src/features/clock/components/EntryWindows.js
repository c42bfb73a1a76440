import { useOpenWindows } from '@feltnight/state';
import { StyleSheet } from 'react-native';
import { Icon, Row, Text } from '../../../components/index.js';

/** The time left for rebuys, add-ons and late entry. Renders nothing without a limit. */
export function EntryWindows({ tournament }) {
  return useOpenWindows(tournament).map((text, index) => (
    <Row key={index} gap="xs" style={styles.row}>
      <Icon name="timer-sand" size={16} color="accent" />
      <Text variant="small" weight={600} color="accent" isTabular style={styles.text}>
        {text}
      </Text>
    </Row>
  ));
}

const styles = StyleSheet.create({ row: { justifyContent: 'center' }, text: { flexShrink: 1 } });
