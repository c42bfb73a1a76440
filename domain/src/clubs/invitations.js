import { number, object, string } from 'yup';
import { clubIdSchema, INVALID_REQUEST_MESSAGE } from '../common/index.js';

export const INVITATION_LIFETIMES = [
  { dayCount: 1, label: '1 day' },
  { dayCount: 7, label: '7 days' },
  { dayCount: 30, label: '30 days' },
];

const INCOMPLETE_LINK_MESSAGE = 'This link is incomplete. Ask for it again.';

// The id is the secret of the link, so it must be as long as a generated document id.
export const invitationIdSchema = object({
  invitationId: string()
    .required(INCOMPLETE_LINK_MESSAGE)
    .matches(/^[A-Za-z0-9]{20,64}$/, INCOMPLETE_LINK_MESSAGE),
});

export const revokeInvitationSchema = clubIdSchema.concat(invitationIdSchema);

export const createInvitationSchema = revokeInvitationSchema.shape({
  dayCount: number()
    .required(INVALID_REQUEST_MESSAGE)
    .oneOf(
      INVITATION_LIFETIMES.map(({ dayCount }) => dayCount),
      INVALID_REQUEST_MESSAGE,
    ),
});

/** Returns the unexpired invitations, the one that expires first at the start. */
export function listOpenInvitations(invitations, nowMs) {
  return invitations
    .filter(({ expiresAt }) => expiresAt > nowMs)
    .sort((first, second) => first.expiresAt - second.expiresAt);
}
