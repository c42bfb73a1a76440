import { createNotMemberError, isOrganiser, RefusalError } from '@feltnight/domain/common';

export function createSignInError() {
  return new RefusalError('unauthenticated', 'Sign in to continue.');
}

export function assertSignedIn(userId) {
  if (!userId) throw createSignInError();
}

export function assertActiveMember(membership) {
  if (membership?.status !== 'active') throw createNotMemberError();
}

export function assertOrganiser(membership) {
  if (!isOrganiser(membership)) {
    throw new RefusalError('not-an-organiser', 'Only an organiser of this club can do that.');
  }
}
