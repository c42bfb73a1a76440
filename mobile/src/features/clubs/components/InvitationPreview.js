import { LOOK_UP_JOIN_CODE } from '@feltnight/api/operations';
import { describeJoinPolicy, normalizeJoinCode } from '@feltnight/domain/clubs';
import { describeError, isConnectionError } from '@feltnight/domain/common';
import { useApi, useIsOnline, useRequest } from '@feltnight/state';
import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import {
  Badge,
  Button,
  ClubEmblem,
  EmptyState,
  ErrorBanner,
  ErrorState,
  HeroCard,
  HeroTitle,
  IconTile,
  ListCard,
  ListRow,
  ScreenContent,
  ScreenFooter,
  Skeleton,
  Text,
} from '../../../components/index.js';
import { createStyles, radii, spacing } from '../../../theme/index.js';
import { useOwnMembership } from '../useOwnMembership.js';

const MEMBER_FEATURES = [
  { icon: 'calendar-check', title: 'Tournaments', subtitle: 'Take your seat with one tap' },
  { icon: 'timer-outline', title: 'Live clock', subtitle: 'Blinds, players left and seating' },
  { icon: 'podium-gold', title: 'Standings and chat', subtitle: 'Follow the whole season' },
];
const JOIN_LABELS = { public: 'Join club', private: 'Ask to join' };

function ClubInvitation({ club, onJoin }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const membership = useOwnMembership(club.id).data;
  const request = useRequest(onJoin);
  return (
    <>
      <ScreenContent hasBottomBar>
        <HeroCard style={styles.hero}>
          <View style={styles.emblem}>
            <ClubEmblem clubId={club.id} size={60} />
          </View>
          <Badge tone="overlay" label="YOU'RE INVITED TO" style={styles.badge} />
          <HeroTitle title={club.name} />
          <Text variant="small" color="onDarkSecondary">
            {describeJoinPolicy(club)}
          </Text>
        </HeroCard>
        <ListCard>
          {MEMBER_FEATURES.map(({ icon, ...rowProps }) => (
            <ListRow
              key={icon}
              leading={<IconTile icon={icon} size={40} />}
              titleLineCount={2}
              subtitleLineCount={2}
              {...rowProps}
            />
          ))}
        </ListCard>
      </ScreenContent>
      <ScreenFooter>
        <ErrorBanner error={request.error} />
        <Button
          label={membership && !request.isPending ? 'Open club' : JOIN_LABELS[club.visibility]}
          isLoading={request.isPending}
          disabled={!isOnline}
          onPress={() => request.execute()}
        />
      </ScreenFooter>
    </>
  );
}

function LookupError({ error, onRetry, onEnterCode }) {
  if (isConnectionError(error) || !error.userMessage) {
    return <ErrorState error={error} onRetry={onRetry} />;
  }
  return (
    <EmptyState
      icon="key-remove"
      title="This invitation didn't work"
      message={describeError(error)}
    >
      <Button label="Enter a code" icon="key-variant" onPress={onEnterCode} />
    </EmptyState>
  );
}

/** Shows the club behind a link's `code`. Opening a link never joins without a tap. */
export function InvitationPreview({ code, onJoin, onEnterCode }) {
  const api = useApi();
  const joinCode = normalizeJoinCode(code);
  const [club, setClub] = useState(null);
  const lookup = useRequest(async () =>
    setClub(await api.executeOperation(LOOK_UP_JOIN_CODE, { joinCode })),
  );
  const startLookup = useEffectEvent(lookup.execute);

  useEffect(() => {
    startLookup();
  }, []);

  if (club) return <ClubInvitation club={club} onJoin={() => onJoin(club, joinCode)} />;
  return (
    <ScreenContent>
      {lookup.error ? (
        <LookupError error={lookup.error} onRetry={lookup.execute} onEnterCode={onEnterCode} />
      ) : (
        <Skeleton rows={[230, 180]} />
      )}
    </ScreenContent>
  );
}

const useStyles = createStyles((colors) => ({
  emblem: { padding: 2, borderRadius: radii.md + 2, backgroundColor: colors.onDark },
  hero: { alignItems: 'flex-start' },
  badge: { marginTop: spacing.lg },
}));
