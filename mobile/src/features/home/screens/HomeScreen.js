import { useMemberships, useUser } from '@feltnight/state';
import {
  EmptyState,
  QueryState,
  Screen,
  ScreenContent,
  SectionTitle,
  Skeleton,
} from '../../../components/index.js';
import { MembershipNotices } from '../../clubs/components/MembershipNotices.js';
import { PendingClubCard } from '../../clubs/components/PendingClubCard.js';
import { ClubCard } from '../components/ClubCard.js';
import { ConfirmAddressBanner } from '../components/ConfirmAddressBanner.js';
import { HomeHeader } from '../components/HomeHeader.js';
import { JoinClubButtons } from '../components/JoinClubButtons.js';
import { SeasonSection } from '../components/SeasonSection.js';
import { TournamentSections } from '../components/TournamentSections.js';
import { useHasBeenFocused } from '../useHasBeenFocused.js';

const SKELETON_ROWS = [32, 162, 32, 74, 74];

function PendingRequests({ memberships }) {
  return memberships.map((membership) => (
    <PendingClubCard key={membership.id} membership={membership} />
  ));
}

function NewUserContent({ pendingMemberships }) {
  const isWaiting = pendingMemberships.length > 0;
  return (
    <>
      <PendingRequests memberships={pendingMemberships} />
      <EmptyState
        title={isWaiting ? 'Almost at the table' : 'Pull up a chair'}
        message={
          isWaiting
            ? "Once an organiser lets you in, the club's tournaments show up here."
            : 'Join the club you already play with, or find a game near you.'
        }
      >
        <JoinClubButtons />
      </EmptyState>
    </>
  );
}

function MemberContent({ activeMemberships, pendingMemberships }) {
  // A deep link mounts Home below its target, whose queries must not wait behind those of Home.
  const hasBeenFocused = useHasBeenFocused();
  const isEmailVerified = useUser()?.isEmailVerified;
  if (!hasBeenFocused) return <Skeleton rows={SKELETON_ROWS} />;
  return (
    <>
      <TournamentSections memberships={activeMemberships} />
      {isEmailVerified === false && <ConfirmAddressBanner />}
      {activeMemberships.map((membership) => (
        <SeasonSection
          key={membership.id}
          membership={membership}
          hasClubName={activeMemberships.length > 1}
        />
      ))}
      <SectionTitle icon="cards-spade" title="Your clubs" />
      {activeMemberships.map((membership) => (
        <ClubCard key={membership.id} membership={membership} />
      ))}
      <PendingRequests memberships={pendingMemberships} />
      <JoinClubButtons isCompact />
    </>
  );
}

export function HomeScreen() {
  const query = useMemberships();
  const { activeMemberships, pendingMemberships } = query;
  const isNewUser = query.data !== undefined && activeMemberships.length === 0;
  return (
    <Screen>
      <HomeHeader isNewUser={isNewUser} />
      <QueryState query={query} skeletonRows={SKELETON_ROWS}>
        {() => (
          <ScreenContent hasBottomBar>
            <MembershipNotices />
            {isNewUser ? (
              <NewUserContent pendingMemberships={pendingMemberships} />
            ) : (
              <MemberContent
                activeMemberships={activeMemberships}
                pendingMemberships={pendingMemberships}
              />
            )}
          </ScreenContent>
        )}
      </QueryState>
    </Screen>
  );
}
