import { orderBy } from 'firebase/firestore';
import { queryClub } from './queryClub.js';

export const importQueries = {
  imports: (database, { clubId }) =>
    queryClub(database, 'imports', clubId, orderBy('createdAt', 'desc')),
};
