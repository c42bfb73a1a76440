import { collection } from 'firebase/firestore';
import { defineQuery } from './defineQuery.js';

export const CLUB_SUMMARY_PAGES_QUERY = defineQuery('clubSummaryPages', (database, { clubId }) =>
  collection(database, 'clubSummaries', clubId, 'pages'),
);
