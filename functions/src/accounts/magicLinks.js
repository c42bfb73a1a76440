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
import {
  consumeRateLimit,
  getDocument,
  hashSecret,
  revokeUnverifiedTokens,
} from '../common/index.js';
import { buildMagicLinkMail } from './magicLinkMail.js';

function generateSecret() {
  return randomBytes(32).toString('base64url');
}

function getTokenReference(database, token) {
  return database.doc(`magicLinkTokens/${hashSecret(token)}`);
}

function consumeNetworkLimit(database, clientNetwork) {
  const maxCount = LIMITS.maxMagicLinksPerNetworkPerHour;
  return consumeRateLimit(database, {
    key: `magic-link-network:${clientNetwork}`,
    maxCount,
    userMessage: `We can send ${maxCount} links an hour from one network. Try again later, or switch to another connection.`,
  });
}

function consumeAddressLimit(database, email) {
  const maxCount = LIMITS.maxMagicLinksPerHour;
  return consumeRateLimit(database, {
    key: `magic-link:${email}`,
    maxCount,
    userMessage: `We can send ${maxCount} links an hour to one address. Try again later.`,
  });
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
    if (clientNetwork) await consumeNetworkLimit(database, clientNetwork);
    await consumeAddressLimit(database, email);
    const token = generateSecret();
    const reference = getTokenReference(database, token);
    const expiresAt = new Date(Date.now() + MAGIC_LINK_LIFETIME_MIN * MINUTE_MS);
    await reference.create({ email, purpose, returnPath, expiresAt });
    const url = buildMagicLinkUrl(`${getWebUrl()}/`, token);
    try {
      await sendMail(buildMagicLinkMail({ email, purpose, url }));
    } catch ({ code, responseCode }) {
      // The error's message is not logged, because SMTP servers quote the recipient in it.
      logError('sendMail failed for a magic link', { code, responseCode });
      await reference.delete();
      throw new RefusalError('mail-failed', MAGIC_LINK_FAILURE_MESSAGE);
    }
  },
};

function consumeToken(database, token, callerEmail) {
  const reference = getTokenReference(database, token);
  return database.runTransaction(async (transaction) => {
    const link = await getDocument(reference, transaction);
    if (!link || link.expiresAt <= Date.now()) {
      throw new RefusalError('invalid-link', MAGIC_LINK_FAILURE_MESSAGE);
    }
    // Someone else's link must not switch the account of a device that is signed in.
    if (callerEmail && callerEmail !== link.email) {
      throw new RefusalError(
        'other-account',
        'This link is for another account. Sign out, then open it again.',
      );
    }
    transaction.delete(reference);
    return link;
  });
}

async function getOrCreateUser(auth, email) {
  try {
    const user = await auth.getUserByEmail(email);
    if (!isDisplayId(user.uid)) return user;
    // Firebase lets a TV add any address to its sign-in, which can never act as a user.
    await auth.deleteUser(user.uid);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
  return auth.createUser({ email, emailVerified: true });
}

// Anyone can create an account for an address that is not theirs, so its owner starts afresh.
async function revokeCredentials({ auth, database }, userId) {
  await auth.updateUser(userId, { password: generateSecret() });
  await auth.revokeRefreshTokens(userId);
  await revokeUnverifiedTokens(database, userId);
  const profileReference = database.doc(`users/${userId}`);
  if (await getDocument(profileReference)) await profileReference.update({ pushTokens: [] });
}

export const exchangeMagicLink = {
  access: 'anyone',
  schema: exchangeMagicLinkSchema,
  async execute(services, { token }, { userId: callerId, authToken }) {
    const { auth, database } = services;
    const { email, purpose, returnPath } = await consumeToken(database, token, authToken?.email);
    const { uid, emailVerified } = await getOrCreateUser(auth, email);

    // A caller who is signed in to the account has shown both its password and its inbox.
    const isPasswordRevoked = !emailVerified && callerId !== uid;
    if (isPasswordRevoked) await revokeCredentials(services, uid);
    if (!emailVerified) await auth.updateUser(uid, { emailVerified: true });
    const customToken = await auth.createCustomToken(uid);
    return { customToken, purpose, returnPath, isPasswordRevoked };
  },
};
