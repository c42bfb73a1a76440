import { ACTIVE_MEMBERSHIPS_QUERY } from '@feltnight/api/queries';
import { searchMembers, sortMemberships } from '@feltnight/domain/clubs';
import { formatDate, isOrganiser } from '@feltnight/domain/common';
import { useQuery, useUser } from '@feltnight/state';
import { useDeferredValue, useMemo, useState } from 'react';
import {
  Avatar,
  Badge,
  CardList,
  EmptyState,
  IconButton,
  ListRow,
  QueryState,
  ScreenToolbar,
  TextField,
} from '../../../components/index.js';
import { useOpenPlayer } from '../../../utils/useOpenPlayer.js';
import { MemberScreen } from '../components/MemberScreen.js';

function MemberRow({ membership }) {
  const { clubId, displayName, joinedAt, userId } = membership;
  const openPlayer = useOpenPlayer(clubId);
  const isOwn = userId === useUser()?.id;
  return (
    <ListRow
      leading={<Avatar displayName={displayName} />}
      title={displayName}
      subtitle={`${isOwn ? 'You · ' : ''}Joined ${formatDate(joinedAt)}`}
      subtitleLineCount={2}
      trailing={isOrganiser(membership) && <Badge label="Organiser" />}
      onPress={() => openPlayer({ playerId: userId, displayName })}
    />
  );
}

function MemberList({ memberships }) {
  const [searchText, setSearchText] = useState('');
  const deferredText = useDeferredValue(searchText);
  const sortedMemberships = useMemo(() => sortMemberships(memberships), [memberships]);
  const matches = useMemo(
    () => searchMembers(sortedMemberships, deferredText),
    [sortedMemberships, deferredText],
  );
  return (
    <>
      <ScreenToolbar>
        <TextField
          isLabelHidden
          label="Find a member"
          placeholder="Find a member"
          icon="magnify"
          autoCorrect={false}
          returnKeyType="search"
          value={searchText}
          onChangeText={setSearchText}
        />
      </ScreenToolbar>
      <CardList
        items={matches}
        renderRow={(membership) => <MemberRow membership={membership} />}
        keyboardDismissMode="on-drag"
        ListEmptyComponent={
          <EmptyState icon="magnify" title="Nobody by that name" message="Try fewer letters." />
        }
      />
    </>
  );
}

function ClubMembers({ clubId }) {
  return (
    <QueryState query={useQuery(ACTIVE_MEMBERSHIPS_QUERY, { clubId })} skeletonRows={[50, 400]}>
      {(memberships) => <MemberList memberships={memberships} />}
    </QueryState>
  );
}

export function ClubMembersScreen({ navigation, route }) {
  const { clubId } = route.params;
  return (
    <MemberScreen
      clubId={clubId}
      title="Members"
      trailing={
        <IconButton
          icon="account-plus"
          label="Invite players"
          onPress={() => navigation.navigate('Invite', { clubId })}
        />
      }
    >
      <ClubMembers clubId={clubId} />
    </MemberScreen>
  );
}
