import {
  canRequestMembership,
  describeJoinPolicy,
  normalizeJoinCode,
} from '@feltnight/domain/clubs';
import { useIsOnline, useJoinCode, useRequest } from '@feltnight/state';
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

/** The club behind a link, above the button that executes the join `request`. */
export function ClubInvitation({ club, policy, buttonLabel, request }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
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
            {policy}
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
          label={buttonLabel}
          isLoading={request.isPending}
          disabled={!isOnline}
          onPress={() => request.execute()}
        />
      </ScreenFooter>
    </>
  );
}

function LookupError({ lookup: { error, isRefused, retry }, onEnterCode }) {
  if (!isRefused) return <ErrorState error={error} onRetry={retry} />;
  return (
    <EmptyState icon="key-remove" title="This invitation didn't work" message={error.userMessage}>
      <Button label="Enter a code" icon="key-variant" onPress={onEnterCode} />
    </EmptyState>
  );
}

/** Renders `children(lookup.club)`, or the skeleton or the error until the club is known. */
export function ClubLookupState({ lookup, onEnterCode, children }) {
  if (lookup.club) return children(lookup.club);
  return (
    <ScreenContent>
      {lookup.error ? (
        <LookupError lookup={lookup} onEnterCode={onEnterCode} />
      ) : (
        <Skeleton rows={[230, 180]} />
      )}
    </ScreenContent>
  );
}

function JoinCodeInvitation({ club, onJoin }) {
  const membership = useOwnMembership(club.id).data;
  const canJoin = canRequestMembership(membership);
  const request = useRequest(onJoin);
  return (
    <ClubInvitation
      club={club}
      policy={membership?.status === 'active' ? "You're a member." : describeJoinPolicy(club)}
      buttonLabel={canJoin || request.isPending ? JOIN_LABELS[club.visibility] : 'Open club'}
      request={request}
    />
  );
}

/** Shows the club behind a link's `code`. Opening a link never joins without a tap. */
export function InvitationPreview({ code, onJoin, onEnterCode }) {
  const joinCode = normalizeJoinCode(code);
  return (
    <ClubLookupState lookup={useJoinCode(joinCode)} onEnterCode={onEnterCode}>
      {(club) => <JoinCodeInvitation club={club} onJoin={() => onJoin(club, joinCode)} />}
    </ClubLookupState>
  );
}

const useStyles = createStyles((colors) => ({
  emblem: { padding: 2, borderRadius: radii.md + 2, backgroundColor: colors.onDark },
  hero: { alignItems: 'flex-start' },
  badge: { marginTop: spacing.lg },
}));
