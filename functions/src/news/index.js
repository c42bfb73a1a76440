import { onDocumentCreated } from 'firebase-functions/firestore';
import { onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { deliverNews, DELIVERY_TIMEOUT_SEC } from './deliverNews.js';
import { listUnreachableMembers } from './mailRecipients.js';
import { queueReminders } from './reminders.js';
import { handleUnsubscribeRequest } from './unsubscribe.js';

export { deliverNews, queueReminders };

export const newsOperations = { listUnreachableMembers };

export function createNewsFunctions(services, { mailSecrets }) {
  return {
    deliverNews: onDocumentCreated(
      {
        document: 'news/{newsId}',
        retry: true,
        secrets: mailSecrets,
        timeoutSeconds: DELIVERY_TIMEOUT_SEC,
      },
      ({ params }) => deliverNews(services, services.database.doc(`news/${params.newsId}`)),
    ),

    queueReminders: onSchedule({ schedule: 'every 60 minutes', timeoutSeconds: 540 }, () =>
      queueReminders(services, Date.now()),
    ),

    unsubscribeFromMail: onRequest((request, response) =>
      handleUnsubscribeRequest(services, request, response),
    ),
  };
}
