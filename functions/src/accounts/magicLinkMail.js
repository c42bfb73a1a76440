import { MAGIC_LINK_LIFETIME_MIN } from '@feltnight/domain/accounts';
import { renderMail } from '../mail/renderMail.js';

const TEXTS = {
  signIn: {
    subject: 'Sign in to Feltnight',
    heading: 'Your seat is ready',
    message: 'Use this link to sign in to Feltnight.',
    action: 'Sign in',
  },
  resetPassword: {
    subject: 'Choose a new Feltnight password',
    heading: 'Choose a new password',
    message: 'This link signs you in and lets you choose a new password.',
    action: 'Choose a password',
  },
  verifyAddress: {
    subject: 'Confirm your address for Feltnight',
    heading: 'Confirm your address',
    message: "Open this link on the device where you're signed in to Feltnight.",
    action: 'Confirm address',
  },
  deleteAccount: {
    subject: "Confirm it's you to delete your Feltnight account",
    heading: "Confirm it's you",
    message:
      "You asked to delete your account. This link signs you in, and we'll ask once more before anything is deleted.",
    action: 'Continue',
  },
  deleteClub: {
    subject: "Confirm it's you to delete your club on Feltnight",
    heading: "Confirm it's you",
    message:
      "You asked to delete a club. This link signs you in to the console, and we'll ask once more before anything is deleted.",
    action: 'Continue',
  },
};

/** Returns the message for `services.sendMail`. */
export function buildMagicLinkMail({ email, purpose, url }) {
  const { subject, heading, message, action } = TEXTS[purpose];
  const notice = `The link is for ${email} and works once, for ${MAGIC_LINK_LIFETIME_MIN} minutes. Don't share it. If you didn't ask for it, ignore this mail.`;
  return {
    to: email,
    subject,
    ...renderMail({
      heading,
      message,
      action: { label: action, url },
      notice,
      footerLink: { label: url, url },
    }),
  };
}
