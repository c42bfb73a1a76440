import { StyleSheet } from 'react-native';
import { Card, ClubEmblem, Fill, Row, Text } from '../../../components/index.js';
import { spacing } from '../../../theme/index.js';
import { describeClub } from '../describeClub.js';

/**
 * A club's emblem and `name`, with the town and member count once `club` is known. `children` go
 * below those, `trailing` beside them, and `footer` across the card.
 */
export function ClubSummaryCard({ clubId, name, club, trailing, footer, onPress, children }) {
  return (
    <Card style={styles.card} onPress={onPress}>
      <Row>
        <ClubEmblem clubId={clubId} />
        <Fill>
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          {club && (
            <Text variant="caption" numberOfLines={2}>
              {describeClub(club)}
            </Text>
          )}
          {children}
        </Fill>
        {trailing}
      </Row>
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md, padding: spacing.md } });
