import {
  groupBy,
  isOrganiser,
  normalizeDisplayName,
  normalizeSearchText,
  sortByDisplayName,
} from '../common/index.js';

/** Returns the organisers and then the players of `memberships`, each sorted by name. */
export function sortMemberships(memberships) {
  const sortedMemberships = sortByDisplayName(memberships);
  return [
    ...sortedMemberships.filter(isOrganiser),
    ...sortedMemberships.filter((membership) => !isOrganiser(membership)),
  ];
}

/** Returns the members or guests whose `displayName` contains `searchText`, ignoring accents. */
export function searchMembers(members, searchText) {
  const normalizedText = normalizeSearchText(searchText);
  if (!normalizedText) return members;
  return members.filter(({ displayName }) =>
    normalizeSearchText(displayName).includes(normalizedText),
  );
}

/** Returns the members or guests of `players` who have `displayName`, ignoring case and accents. */
export function listNamesakes(players, displayName) {
  const key = normalizeDisplayName(displayName);
  return players.filter((player) => normalizeDisplayName(player.displayName) === key);
}

/** Returns each name that two or more of `players` have. */
export function listRepeatedNames(players) {
  const groups = groupBy(players, ({ displayName }) => normalizeDisplayName(displayName));
  return [...groups.values()]
    .filter((namesakes) => namesakes.length > 1)
    .map(([{ displayName }]) => displayName);
}

/** Returns true without a `membership`, and after a declined request, which can be made again. */
export function canRequestMembership(membership) {
  return !membership || membership.status === 'declined';
}

export function describeRemoval(clubName) {
  return `An organiser removed you from ${clubName}. Only an organiser can let you back in.`;
}

export function describeDeclinedRequest(clubName) {
  return `An organiser declined your request to join ${clubName}.`;
}

/** Returns true for a declined request or a removal that its user has not dismissed. */
export function hasMembershipNotice({ status, isNoticeDismissed }) {
  return status === 'declined' || (status === 'removed' && !isNoticeDismissed);
}
