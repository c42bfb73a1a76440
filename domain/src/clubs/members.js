import { object, string } from 'yup';
import { isOrganiser, normalizeSearchText, sortByDisplayName } from '../common/index.js';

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

export const guestLinkFormSchema = object({ memberId: string().required('Choose a member.') });
