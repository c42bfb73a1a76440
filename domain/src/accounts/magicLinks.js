import { object, string } from 'yup';
import { INVALID_REQUEST_MESSAGE } from '../common/index.js';
import { emailSchema } from './accountSchemas.js';

export const MAGIC_LINK_LIFETIME_MIN = 15;
export const MAGIC_LINK_FAILURE_MESSAGE = 'Could not send link, try again';

export const MAGIC_LINK_REQUEST_TEXTS = {
  signIn: {
    title: 'Sign in with a link',
    message: "No password needed. We'll send a link that signs you in, or creates your account.",
  },
  resetPassword: {
    title: 'Reset your password',
    message: "We'll send a link that signs you in and lets you choose a new password.",
  },
};

// Every link signs its holder in. The purpose selects the mail's wording and the next screen.
const PURPOSES = ['signIn', 'resetPassword', 'verifyAddress', 'deleteAccount'];

// A callable request carries an undefined field as null.
const optionalTextSchema = string().transform((value) => value ?? undefined);

export const sendMagicLinkSchema = object({
  email: emailSchema,
  purpose: optionalTextSchema.oneOf(PURPOSES, INVALID_REQUEST_MESSAGE).default('signIn'),
  // A console path. A second slash or a backslash would let it name another host.
  returnPath: optionalTextSchema
    .matches(/^\/(?!\/)[^\s\\]{0,500}$/, INVALID_REQUEST_MESSAGE)
    .default('/'),
});

export const exchangeMagicLinkSchema = object({
  token: string().required(MAGIC_LINK_FAILURE_MESSAGE).max(200, MAGIC_LINK_FAILURE_MESSAGE),
});

/** `prefix` ends in a slash. The token is in the fragment, which browsers send to no server. */
export function buildMagicLinkUrl(prefix, token) {
  return `${prefix}link#token=${token}`;
}

/** Returns the token of a `buildMagicLinkUrl` URL, or null for any other `url`. */
export function parseMagicLinkToken(url) {
  return url?.match(/\/link\/?#token=([\w-]+)/)?.[1] ?? null;
}

export function describeSentMagicLink(email) {
  return `We sent a link to ${email}. It works once, for ${MAGIC_LINK_LIFETIME_MIN} minutes.`;
}

/** Returns why a new password is offered after the exchange of a link, or null when none is. */
export function describePasswordOffer({ purpose, isPasswordRevoked }) {
  if (purpose === 'resetPassword') return "You're signed in. Pick a password for next time.";
  return isPasswordRevoked
    ? 'Your address is now confirmed. To keep the account yours, we removed its old password and signed out other devices.'
    : null;
}
