import { formatCount } from '@feltnight/domain';
import { useMemberships, useProfile, useUser } from '@feltnight/state';
import { useState } from 'react';
import { View } from 'react-native';
import {
  Avatar,
  Badge,
  Fill,
  IconButton,
  Logo,
  Row,
  TableSurface,
  Text,
} from '../../../components/index.js';
import { createStyles, radii, spacing } from '../../../theme/index.js';
import { RenameDialog } from './RenameDialog.js';

const LONG_NAME_LENGTH = 10;

export function ProfileCard() {
  const styles = useStyles();
  const email = useUser()?.email;
  const displayName = useProfile().data?.displayName ?? '';
  const clubCount = useMemberships().activeMemberships.length;
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <View style={styles.card}>
      <TableSurface centerX="10%" centerY="0%" radius="130%" />
      <Logo size={160} color="onDark" style={styles.watermark} />
      <Row>
        <Avatar displayName={displayName} size={60} />
        <Fill style={styles.texts}>
          <Text
            variant="title"
            size={displayName.length > LONG_NAME_LENGTH ? 16 : 24}
            color="onDark"
            numberOfLines={3}
          >
            {displayName}
          </Text>
          <Text variant="small" color="onDarkSecondary" numberOfLines={1}>
            {email}
          </Text>
          {clubCount > 0 && (
            <Badge
              tone="overlay"
              icon="cards-spade"
              label={formatCount(clubCount, 'club')}
              style={styles.badge}
            />
          )}
        </Fill>
        <IconButton
          icon="pencil"
          label="Change name"
          isPrimary
          onPress={() => setIsRenaming(true)}
        />
      </Row>
      {isRenaming && (
        <RenameDialog displayName={displayName} onClose={() => setIsRenaming(false)} />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: colors.tableEdge,
  },
  watermark: { position: 'absolute', top: -20, right: -42, opacity: 0.1 },
  texts: { gap: 2 },
  badge: { alignSelf: 'flex-start', marginTop: spacing.xs },
}));
