import { useOpenWindows } from '@feltnight/state';
import { StyleSheet } from 'react-native';
import { Icon, Row, Stack, Text } from '../../../components/index.js';

/** The time left for rebuys, add-ons and late entry. Renders nothing without a limit. */
export function EntryWindows({ tournament }) {
  const texts = useOpenWindows(tournament);
  if (texts.length === 0) return null;
  return (
    <Stack gap="xs">
      {texts.map((text, index) => (
        <Row key={index} gap="xs" style={styles.row}>
          <Icon name="timer-sand" size={16} color="accent" />
          <Text variant="small" weight={600} color="accent" isTabular style={styles.text}>
            {text}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'center' }, text: { flexShrink: 1 } });
