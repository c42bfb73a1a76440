import { collection } from 'firebase/firestore';

export const overviewQueries = {
  clubSummaryPages: (database, { clubId }) =>
    collection(database, 'clubSummaries', clubId, 'pages'),
};
