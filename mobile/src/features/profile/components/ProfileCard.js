import { formatCount } from '@feltnight/domain/common';
import { useMemberships, useProfile, useUser } from '@feltnight/state';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, Badge, Button, Fill, HeroCard, Row, Text } from '../../../components/index.js';
import { spacing } from '../../../theme/index.js';
import { useIsNarrow } from '../../../utils/useIsNarrow.js';
import { RenameDialog } from './RenameDialog.js';

const MAX_SHORT_NAME_LENGTH = 12;

export function ProfileCard() {
  const email = useUser()?.email;
  const displayName = useProfile().data?.displayName ?? '';
  const clubCount = useMemberships().activeMemberships.length;
  const [isRenaming, setIsRenaming] = useState(false);
  const isNarrow = useIsNarrow();
  const isLongName = displayName.length > MAX_SHORT_NAME_LENGTH;
  return (
    <HeroCard style={styles.card}>
      <Row>
        {!(isNarrow && isLongName) && <Avatar displayName={displayName} size={56} />}
        <Fill>
          <Text variant={isLongName ? 'heading' : 'title'} color="onDark">
            {displayName}
          </Text>
          <Text variant="small" color="onDarkSecondary" numberOfLines={1}>
            {email}
          </Text>
        </Fill>
      </Row>
      <Row gap="sm" style={styles.actions}>
        <Badge
          tone="overlay"
          icon="cards-spade"
          label={clubCount > 0 ? formatCount(clubCount, 'club') : 'No club yet'}
        />
        <Button isCompact icon="pencil" label="Change name" onPress={() => setIsRenaming(true)} />
      </Row>
      {isRenaming && (
        <RenameDialog displayName={displayName} onClose={() => setIsRenaming(false)} />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  actions: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
