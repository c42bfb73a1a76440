import { orderBy } from 'firebase/firestore';
import { defineQuery } from './defineQuery.js';
import { queryClub } from './queryClub.js';

export const IMPORTS_QUERY = defineQuery('imports', (database, { clubId }) =>
  queryClub(database, 'imports', clubId, orderBy('createdAt', 'desc')),
);
