import { splitIntoChunks } from '@feltnight/domain/common';
import { buildNewsNotification, selectSubscribers } from '@feltnight/domain/notifications';
import { FieldValue } from 'firebase-admin/firestore';
import { warn as logWarning } from 'firebase-functions/logger';
import { getDocument } from '../common/index.js';
import { listMemberProfiles, pushToProfiles } from '../notifications/notifyMembers.js';
import { addMailAddresses } from './mailRecipients.js';
import { readNewsAudience } from './newsAudiences.js';
import { buildNewsMail } from './newsMail.js';
import { buildUnsubscribeUrl } from './unsubscribe.js';

export const DELIVERY_TIMEOUT_SEC = 540;
const MAX_CONCURRENT_MAIL_COUNT = 5;

/** Returns the news, or null when it needs no delivery. Throws while another run holds it. */
function acquireLease(database, reference) {
  return database.runTransaction(async (transaction) => {
    const news = await getDocument(reference, transaction);
    if (!news || news.isDelivered) return null;
    if (news.leaseEndsAt > Date.now()) {
      throw new Error(`News ${news.id} is leased until ${news.leaseEndsAt}`);
    }
    const leaseEndsAt = new Date(Date.now() + DELIVERY_TIMEOUT_SEC * 1000);
    transaction.update(reference, { leaseEndsAt });
    return news;
  });
}

/** Resolves with false when the mail must be tried again. */
async function sendNewsMail(services, { type, subject, recipient }) {
  const mail = buildNewsMail(type, subject, {
    email: recipient.email,
    unsubscribeUrl: await buildUnsubscribeUrl(services, recipient),
    webUrl: services.getWebUrl(),
    nowMs: Date.now(),
  });
  try {
    await services.sendMail(mail);
    return true;
  } catch ({ code, command, responseCode }) {
    // The error's message is not logged, because SMTP servers quote the recipient in it.
    logWarning('sendMail failed for news', { type, code, command, responseCode });
    const isAddressRejected = command === 'RCPT TO' && responseCode >= 500;
    return isAddressRejected;
  }
}

async function mailProfiles(services, reference, { news, subject, profiles }) {
  const { type, mailedUserIds = [] } = news;
  const unmailedProfiles = profiles.filter(({ id }) => !mailedUserIds.includes(id));
  const recipients = (await addMailAddresses(services.auth, unmailedProfiles)).filter(
    ({ unreachableReason }) => !unreachableReason,
  );
  let failureCount = 0;
  for (const chunk of splitIntoChunks(recipients, MAX_CONCURRENT_MAIL_COUNT)) {
    const outcomes = await Promise.allSettled(
      chunk.map((recipient) => sendNewsMail(services, { type, subject, recipient })),
    );
    const sentIds = chunk.filter((_, index) => outcomes[index].value).map(({ id }) => id);
    failureCount += chunk.length - sentIds.length;
    if (sentIds.length > 0) {
      await reference.update({ mailedUserIds: FieldValue.arrayUnion(...sentIds) });
    }
    const rejection = outcomes.find(({ status }) => status === 'rejected');
    if (rejection) throw rejection.reason;
  }
  if (failureCount > 0) throw new Error(`${failureCount} mails of news ${news.id} were not sent`);
}

async function sendToAudience(services, reference, news) {
  const { database } = services;
  const [club, audience] = await Promise.all([
    getDocument(database.doc(`clubs/${news.clubId}`)),
    readNewsAudience(database, news),
  ]);
  if (!club || !audience) return;
  const { userIds, excludedIds = [], toggleName, tournaments, applicant } = audience;
  const subject = { club, tournaments, applicant };
  const memberProfiles = await listMemberProfiles(database, club.id, userIds);
  const profiles = selectSubscribers(
    memberProfiles.filter(({ id }) => !excludedIds.includes(id)),
    { senderId: news.actorId, toggleName },
  );
  // The push goes first, so that a slow or refusing mail server does not delay it.
  const notification = buildNewsNotification(news, subject, Date.now());
  await pushToProfiles(services, { notificationId: news.id, profiles, notification });
  await mailProfiles(services, reference, { news, subject, profiles });
}

/**
 * Sends the news at `reference` by push and e-mail, as the data stands now. It throws when a
 * mail fails, and the trigger's retry then mails only the remaining recipients.
 */
export async function deliverNews(services, reference) {
  const news = await acquireLease(services.database, reference);
  if (!news) return;
  try {
    await sendToAudience(services, reference, news);
  } catch (error) {
    await reference.update({ leaseEndsAt: null });
    throw error;
  }
  // The document stays until it expires, so that its id cannot be queued again.
  const deletedField = FieldValue.delete();
  await reference.update({
    isDelivered: true,
    actorId: deletedField,
    userIds: deletedField,
    mailedUserIds: deletedField,
  });
}
