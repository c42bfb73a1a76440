import { isOrganiser, RefusalError } from '@feltnight/domain';

export function assertSignedIn(userId) {
  if (!userId) throw new RefusalError('unauthenticated', 'Sign in to continue.');
}

export function assertActiveMember(membership) {
  if (membership?.status !== 'active') {
    throw new RefusalError('not-a-member', "You're not a member of this club.");
  }
}

export function assertOrganiser(membership) {
  if (!isOrganiser(membership)) {
    throw new RefusalError('not-an-organiser', 'Only an organiser of this club can do that.');
  }
}
