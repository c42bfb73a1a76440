import { formatNumber } from '@feltnight/domain/common';
import { describeExtraEntries } from '@feltnight/state';
import { StyleSheet } from 'react-native';
import { Card, Icon, Row, Text } from '../../../components/index.js';
import { spacing } from '../../../theme/index.js';
import { PokerChip } from './PokerChip.js';

/**
 * `chips` is the result of `resolveChips`, and `summary` that of `summarizeEntries`. Renders
 * nothing without a chip set, a rebuy or an add-on.
 */
export function ChipsCard({ chips: { chipsInPlay, leavingChips }, summary }) {
  const extraEntries = describeExtraEntries(summary);
  if (chipsInPlay.length === 0 && !extraEntries) return null;
  const total = summary.totalChips > 0 && formatNumber(summary.totalChips);
  return (
    <Card style={styles.card}>
      <Row gap="xs" style={styles.header}>
        <Text variant="label">Chips in play</Text>
        <Text variant="small" weight={700}>
          {[total, extraEntries].filter(Boolean).join(' · ')}
        </Text>
      </Row>
      {chipsInPlay.length > 0 && (
        <Row gap="sm" style={styles.chips}>
          {leavingChips.length > 0 && (
            <Row style={styles.group}>
              {leavingChips.map((chip) => (
                <PokerChip key={chip.value} chip={chip} isLeaving />
              ))}
            </Row>
          )}
          <Row style={styles.group}>
            {leavingChips.length > 0 && (
              <Icon name="arrow-right" color="textSecondary" style={styles.arrow} />
            )}
            {chipsInPlay.map((chip) => (
              <PokerChip key={chip.value} chip={chip} />
            ))}
          </Row>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  header: { flexWrap: 'wrap', justifyContent: 'space-between' },
  chips: { flexWrap: 'wrap' },
  arrow: { marginRight: spacing.sm },
  group: { flexShrink: 1, flexWrap: 'wrap', gap: 3 },
});
