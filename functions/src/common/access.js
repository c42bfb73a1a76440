import { createNotMemberError, isOrganiser, RefusalError } from '@feltnight/domain/common';
import { isDisplayId } from '@feltnight/domain/displays';

const MAX_SIGN_IN_AGE_SEC = 300;

export function createSignInError() {
  return new RefusalError('unauthenticated', 'Sign in to continue.');
}

export function createNotOrganiserError() {
  return new RefusalError('not-an-organiser', 'Only an organiser of this club can do that.');
}

/** A paired TV has a token too, but is not a user. */
export function assertSignedIn(userId) {
  if (!userId || isDisplayId(userId)) throw createSignInError();
}

export function assertRecentSignIn(authToken, userMessage) {
  if (Date.now() / 1000 - authToken.auth_time <= MAX_SIGN_IN_AGE_SEC) return;
  throw new RefusalError('reauthentication-required', userMessage, {
    maxSignInAgeSec: MAX_SIGN_IN_AGE_SEC,
  });
}

export function assertActiveMember(membership) {
  if (membership?.status !== 'active') throw createNotMemberError();
}

export function assertOrganiser(membership) {
  if (!isOrganiser(membership)) throw createNotOrganiserError();
}
