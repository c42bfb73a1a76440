import { randomBytes } from 'node:crypto';
import { idSchema } from '@feltnight/domain/common';
import { getDocument, hashSecret } from '../common/index.js';
import { BUTTON_STYLE, renderPage } from '../mail/renderMail.js';

const PAGES = {
  invalid: {
    heading: "This link doesn't work",
    message: 'To unsubscribe, open Profile in the app and switch E-mail off.',
  },
  question: {
    heading: 'Stop e-mail from your clubs?',
    message: 'You could miss a cancellation or a new time until you next open the app.',
    contentHtml: `<form method="post"><button style="${BUTTON_STYLE}">Unsubscribe</button></form>`,
  },
  done: {
    heading: "You're unsubscribed",
    message: 'To get club news again, open Profile in the app and switch E-mail on.',
  },
};

function createUnsubscribeToken(database, userId) {
  const reference = database.doc(`users/${userId}`);
  return database.runTransaction(async (transaction) => {
    const { unsubscribeToken = randomBytes(16).toString('hex') } = await getDocument(
      reference,
      transaction,
    );
    transaction.update(reference, { unsubscribeToken });
    return unsubscribeToken;
  });
}

/** Returns the user's permanent link. It can only switch their e-mail off. */
export async function buildUnsubscribeUrl({ database, getUnsubscribeUrl }, profile) {
  const token = profile.unsubscribeToken ?? (await createUnsubscribeToken(database, profile.id));
  return `${getUnsubscribeUrl()}?user=${profile.id}&token=${token}`;
}

async function findTokenOwner(database, { user, token }) {
  if (typeof token !== 'string' || !idSchema.isValidSync(user, { strict: true })) return null;
  const profile = await getDocument(database.doc(`users/${user}`));
  const isOwner =
    profile?.unsubscribeToken && hashSecret(profile.unsubscribeToken) === hashSecret(token);
  return isOwner ? profile : null;
}

/** Only a POST unsubscribes, because mail scanners open every link. */
export async function handleUnsubscribeRequest({ database }, { method, query }, response) {
  const profile = await findTokenOwner(database, query);
  if (!profile) {
    response.status(404).send(renderPage(PAGES.invalid));
  } else if (method === 'POST') {
    await database.doc(`users/${profile.id}`).update({ notifyByMail: false });
    response.send(renderPage(PAGES.done));
  } else {
    response.send(renderPage(PAGES.question));
  }
}
