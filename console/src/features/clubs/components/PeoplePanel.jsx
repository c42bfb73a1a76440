import {
  ACTIVE_MEMBERSHIPS_QUERY,
  GUESTS_QUERY,
  REMOVED_MEMBERSHIPS_QUERY,
} from '@feltnight/api/queries';
import { searchMembers, sortMemberships } from '@feltnight/domain/clubs';
import { formatNumber } from '@feltnight/domain/common';
import { useQuery } from '@feltnight/state';
import { Button, Group, SegmentedControl } from '@mantine/core';
import { mdiAccountGroup, mdiAccountOff, mdiAccountQuestion, mdiMagnify } from '@mdi/js';
import { useMemo, useState } from 'react';
import { EmptyState, Panel, QueryState, SearchInput } from '../../../components/index.js';
import { useClub } from '../../../navigation/clubContext.js';
import { AddGuestsButton } from './AddGuestsButton.jsx';
import { GuestRow } from './GuestRow.jsx';
import { ActiveMemberRow, RemovedMemberRow } from './MemberRows.jsx';
import { PersonList } from './PersonList.jsx';

const GROUPS = {
  members: {
    label: 'Members',
    Row: ActiveMemberRow,
    emptyState: {
      icon: mdiAccountGroup,
      title: 'No members yet',
      message: 'Share the invitation to fill your first table.',
    },
  },
  guests: {
    label: 'Guests',
    Row: GuestRow,
    emptyState: {
      icon: mdiAccountQuestion,
      title: 'No guests yet',
      message:
        'Add the people who play without an account. If they join later, link them here to keep their results.',
    },
  },
  removed: {
    label: 'Removed',
    Row: RemovedMemberRow,
    emptyState: {
      icon: mdiAccountOff,
      title: 'Nobody has been removed',
      message: 'Removed members are listed here, where you can reinstate them.',
    },
  },
};

function SearchResults({ group, people, searchText, onClearSearch }) {
  const sortedPeople = useMemo(() => sortMemberships(people), [people]);
  const matches = searchMembers(sortedPeople, searchText);
  if (people.length === 0) return <EmptyState {...group.emptyState} />;
  if (matches.length === 0) {
    return (
      <EmptyState icon={mdiMagnify} title="Nobody by that name" message="Try fewer letters.">
        <Button variant="default" onClick={onClearSearch}>
          Clear search
        </Button>
      </EmptyState>
    );
  }
  // The key returns the list to its first page.
  return (
    <PersonList
      key={group.label + searchText}
      label={group.label}
      people={matches}
      Row={group.Row}
    />
  );
}

export function PeoplePanel() {
  const clubId = useClub().id;
  const [groupName, setGroupName] = useState('members');
  const [searchText, setSearchText] = useState('');
  const queries = {
    members: useQuery(ACTIVE_MEMBERSHIPS_QUERY, { clubId }),
    guests: useQuery(GUESTS_QUERY, { clubId }),
    removed: useQuery(REMOVED_MEMBERSHIPS_QUERY, { clubId }),
  };
  const groupOptions = Object.entries(GROUPS).map(([value, { label }]) => {
    const count = queries[value].data?.length;
    return { value, label: count ? `${label} (${formatNumber(count)})` : label };
  });

  return (
    <Panel aria-label="People">
      <Group gap="xs" mb="xs">
        <SegmentedControl
          aria-label="Group"
          flex="1 1 320px"
          styles={{ label: { paddingBlock: 7 } }}
          data={groupOptions}
          value={groupName}
          onChange={setGroupName}
        />
        <SearchInput
          label="Find by name"
          flex="1 1 200px"
          value={searchText}
          onChange={setSearchText}
        />
        {groupName === 'guests' && <AddGuestsButton />}
      </Group>
      <QueryState query={queries[groupName]} skeletonHeights={[52, 52, 52, 52, 52]}>
        {(people) => (
          <SearchResults
            group={GROUPS[groupName]}
            people={people}
            searchText={searchText}
            onClearSearch={() => setSearchText('')}
          />
        )}
      </QueryState>
    </Panel>
  );
}
