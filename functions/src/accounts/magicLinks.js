import { randomBytes } from 'node:crypto';
import {
  buildMagicLinkUrl,
  exchangeMagicLinkSchema,
  MAGIC_LINK_FAILURE_MESSAGE,
  MAGIC_LINK_LIFETIME_MIN,
  sendMagicLinkSchema,
} from '@feltnight/domain/accounts';
import { LIMITS, MINUTE_MS, RefusalError } from '@feltnight/domain/common';
import { isDisplayId } from '@feltnight/domain/displays';
import { error as logError } from 'firebase-functions/logger';
import { consumeRateLimit, getDocument, hashSecret, refundRateLimit } from '../common/index.js';
import { buildMagicLinkMail } from './magicLinkMail.js';
import { replacePassword } from './sessions.js';

function getTokenReference(database, token) {
  return database.doc(`magicLinkTokens/${hashSecret(token)}`);
}

function buildNetworkLimit(clientNetwork) {
  const maxCount = LIMITS.maxMagicLinksPerNetworkPerHour;
  return {
    key: `magic-link-network:${clientNetwork}`,
    maxCount,
    userMessage: `We can send ${maxCount} links an hour from one network. Try again later, or switch to another connection.`,
  };
}

function buildAddressLimit(email) {
  const maxCount = LIMITS.maxMagicLinksPerHour;
  return {
    key: `magic-link:${email}`,
    maxCount,
    userMessage: `We can send ${maxCount} links an hour to one address. Try again later.`,
  };
}

/** Never looks the address up, so neither its answer nor its timing shows who has an account. */
export const sendMagicLink = {
  access: 'anyone',
  schema: sendMagicLinkSchema,
  async execute(
    { database, getWebUrl, sendMail },
    { email, purpose, returnPath },
    { clientNetwork },
  ) {
    // First, so that a refused caller cannot use up the limits of other people's addresses.
    if (clientNetwork) await consumeRateLimit(database, buildNetworkLimit(clientNetwork));
    const addressLimit = buildAddressLimit(email);
    const attemptTime = await consumeRateLimit(database, addressLimit);
    const token = randomBytes(32).toString('base64url');
    const expiresAt = new Date(Date.now() + MAGIC_LINK_LIFETIME_MIN * MINUTE_MS);
    await getTokenReference(database, token).create({ email, purpose, returnPath, expiresAt });
    const url = buildMagicLinkUrl(`${getWebUrl()}/`, token);
    try {
      await sendMail(buildMagicLinkMail({ email, purpose, url }));
    } catch ({ code, responseCode }) {
      // The error's message is not logged, because SMTP servers quote the recipient in it.
      logError('sendMail failed for a magic link', { code, responseCode });
      // The token is kept, because a mail server that timed out may still deliver it.
      await refundRateLimit(database, addressLimit, attemptTime);
      throw new RefusalError('mail-failed', MAGIC_LINK_FAILURE_MESSAGE);
    }
  },
};

async function getUsableLink(database, { token, exchangeId }, transaction) {
  const link = await getDocument(getTokenReference(database, token), transaction);
  const isUsedElsewhere = link?.exchangeId && link.exchangeId !== exchangeId;
  if (!link || link.expiresAt <= Date.now() || isUsedElsewhere) {
    throw new RefusalError('invalid-link', MAGIC_LINK_FAILURE_MESSAGE);
  }
  return link;
}

function consumeLink(database, { token, exchangeId }) {
  return database.runTransaction(async (transaction) => {
    await getUsableLink(database, { token, exchangeId }, transaction);
    transaction.update(getTokenReference(database, token), { exchangeId });
  });
}

// Someone else's link must not switch the account of a device that is signed in.
function assertSameAccount(link, callerEmail) {
  if (!callerEmail || callerEmail === link.email) return;
  const userMessage = 'This link is for another account. Sign out, then open it again.';
  throw new RefusalError('other-account', userMessage);
}

async function findUser(auth, email) {
  try {
    const user = await auth.getUserByEmail(email);
    if (!isDisplayId(user.uid)) return user;
    // Firebase lets a TV add any address to its sign-in, which can never act as a user.
    await auth.deleteUser(user.uid);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
  return null;
}

/** Only a sign-in link says that it can create an account, so only that one does. */
async function getLinkUser(auth, { email, purpose }) {
  const user = await findUser(auth, email);
  if (user) return user;
  if (purpose === 'signIn') return auth.createUser({ email, emailVerified: true });
  throw new RefusalError(
    'no-account',
    'No account uses this address. Try the address you signed up with, or create an account.',
  );
}

/**
 * Anyone can create an account for an address that is not theirs. The first link of an unverified
 * account therefore needs a caller who is signed in to it, or a `newPassword`. Without either, it
 * changes nothing and answers `isPasswordRequired`.
 */
export const exchangeMagicLink = {
  access: 'anyone',
  schema: exchangeMagicLinkSchema,
  async execute(services, { newPassword, ...exchange }, { userId: callerId, authToken }) {
    const { auth, database } = services;
    const link = await getUsableLink(database, exchange);
    const { email, purpose, returnPath } = link;
    assertSameAccount(link, authToken?.email);
    const user = await getLinkUser(auth, link);
    if (!user.emailVerified && callerId !== user.uid && !newPassword) {
      return { isPasswordRequired: true, email, purpose };
    }

    await consumeLink(database, exchange);
    if (newPassword) {
      await replacePassword(services, { user, password: newPassword, keptLinkId: link.id });
    }
    if (!user.emailVerified) await auth.updateUser(user.uid, { emailVerified: true });
    const customToken = await auth.createCustomToken(user.uid);
    return { customToken, purpose, returnPath, isPasswordChanged: Boolean(newPassword) };
  },
};
