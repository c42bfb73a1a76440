import { object, string } from 'yup';
import { idSchema, INVALID_REQUEST_MESSAGE } from '../common/index.js';
import { emailSchema, newPasswordSchema } from './accountSchemas.js';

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
const PURPOSES = ['signIn', 'resetPassword', 'verifyAddress', 'deleteAccount', 'deleteClub'];

// A callable request carries an undefined field as null.
const optionalTextSchema = string().transform((value) => value ?? undefined);

// A console path. A second slash or a backslash would let it name another host.
export const returnPathSchema = optionalTextSchema
  .matches(/^\/(?!\/)[^\s\\]{0,500}$/, INVALID_REQUEST_MESSAGE)
  .default('/');

export const sendMagicLinkSchema = object({
  email: emailSchema,
  purpose: optionalTextSchema.oneOf(PURPOSES, INVALID_REQUEST_MESSAGE).default('signIn'),
  returnPath: returnPathSchema,
});

export const exchangeMagicLinkSchema = object({
  token: string().required(MAGIC_LINK_FAILURE_MESSAGE).max(200, MAGIC_LINK_FAILURE_MESSAGE),
  // Chosen by the device, so that only it can repeat an exchange whose response was lost.
  exchangeId: idSchema,
  newPassword: newPasswordSchema.notRequired(),
});

export function describeSentMagicLink(email) {
  return `We sent a link to ${email}. It works once, for ${MAGIC_LINK_LIFETIME_MIN} minutes.`;
}

export const NEW_PASSWORD_TEXTS = {
  title: 'Choose a new password',
  message: 'Saving it signs your other devices out and ends any earlier links.',
  confirmation: 'Password saved.',
};

/** Returns true when a password is still to be chosen after the exchange of a link. */
export function needsNewPassword({ purpose, isPasswordChanged }) {
  return purpose === 'resetPassword' && !isPasswordChanged;
}

/** Returns what the exchange of a link changed, or null when it only signed in. */
export function describeLinkOutcome({ purpose, isPasswordChanged }) {
  if (isPasswordChanged) return NEW_PASSWORD_TEXTS.confirmation;
  return purpose === 'verifyAddress' ? 'Your address is confirmed.' : null;
}

/** Returns the texts of the step in which an unconfirmed account's first link asks for a password. */
export function describeLinkPasswordStep({ email, isNew }) {
  if (isNew) {
    return {
      title: NEW_PASSWORD_TEXTS.title,
      message: `It replaces the password of ${email} and signs its other devices out.`,
      submitLabel: 'Save password',
      switchLabel: 'Keep my current password',
    };
  }
  return {
    title: 'Enter your password',
    message: `To confirm ${email}, enter your password once. It shows that the account is yours.`,
    submitLabel: 'Continue',
    switchLabel: 'Choose a new password instead',
  };
}
