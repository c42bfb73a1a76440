import { canRequestMembership } from '@feltnight/domain/clubs';
import { combineQueries, useApi, useMemberships, useProfile } from '@feltnight/state';
import { QueryState, Screen, ScreenHeader } from '../../../components/index.js';
import { InvitationPreview } from '../components/InvitationPreview.js';
import { JoinCodeForm } from '../components/JoinCodeForm.js';

export function JoinClubScreen({ navigation, route }) {
  const code = route.params?.code;
  const api = useApi();
  const query = combineQueries(useProfile(), useMemberships());

  // The Club screen explains a pending or removed membership.
  async function joinClub(club, joinCode) {
    const [{ displayName }, memberships] = query.data;
    const membership = memberships.find(({ clubId }) => clubId === club.id);
    if (canRequestMembership(membership)) await api.joinClub({ club, joinCode, displayName });
    if (navigation.isFocused()) navigation.replace('Club', { clubId: club.id });
  }

  return (
    <Screen>
      <ScreenHeader title={code ? 'Invitation' : 'Join with code'} />
      <QueryState query={query} skeletonRows={[120, 60]}>
        {() =>
          code ? (
            <InvitationPreview
              key={code}
              code={code}
              onJoin={joinClub}
              onEnterCode={() => navigation.setParams({ code: undefined })}
            />
          ) : (
            <JoinCodeForm onJoin={joinClub} />
          )
        }
      </QueryState>
    </Screen>
  );
}
