import { useApi, useRequest } from '@feltnight/state';
import { createContext, useContext } from 'react';

export const ClubContext = createContext(null);

/** Returns the club of the current route. The user is one of its organisers. */
export function useClub() {
  return useContext(ClubContext);
}

/** Returns a `useRequest` whose `execute(input)` runs `operation` on the current club. */
export function useClubOperation(operation) {
  const api = useApi();
  const club = useClub();
  return useRequest((input) => api.executeOperation(operation, { clubId: club.id, ...input }));
}

/** `buildClubPath('c', 'tournaments', 't')` returns `/clubs/c/tournaments/t`. */
export function buildClubPath(clubId, ...segments) {
  return ['/clubs', clubId, ...segments].join('/');
}
