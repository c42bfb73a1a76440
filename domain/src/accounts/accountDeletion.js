import { isOrganiser } from '../common/index.js';

/** What both apps tell the user before a deletion. */
export const ACCOUNT_DELETION_EFFECTS = {
  account: 'Your name, e-mail address and sign-in are erased.',
  clubs: 'You leave every club and give up your seats in upcoming tournaments.',
  history: 'Your results and messages stay in club history as "Former player".',
  organiser:
    "If you're a club's only organiser, its longest-standing member takes over. An empty club is archived.",
};

/** Returns the confirmation dialog's options for deleting the account of `email`. */
export function buildAccountDeletionConfirmation(email) {
  return {
    title: 'Delete your account?',
    message: `This deletes ${email} from Feltnight. It can't be undone.`,
    confirmLabel: 'Delete for good',
    isDestructive: true,
  };
}

/** Returns the active membership to promote, or null when the club has an organiser or is empty. */
export function selectSuccessor(remainingMemberships) {
  if (remainingMemberships.some(isOrganiser)) return null;
  const activeMemberships = remainingMemberships.filter(({ status }) => status === 'active');
  return activeMemberships.sort((first, second) => first.joinedAt - second.joinedAt)[0] ?? null;
}
