// firestore.rules enforces the same limit.
const MAX_PUSH_TOKEN_COUNT = 20;
const MAX_PUSH_TOKEN_LENGTH = 512;

/** Returns `pushTokens` with `token` last, without the oldest ones beyond the limit. */
export function appendPushToken(pushTokens, token) {
  const otherTokens = pushTokens.filter((storedToken) => storedToken !== token);
  return [...otherTokens, token].slice(-MAX_PUSH_TOKEN_COUNT);
}

/**
 * Returns those of `profiles` who accept the notification. `toggleName` is the profile field that
 * must be true; blocks apply to messages only.
 */
export function selectSubscribers(profiles, { senderId, toggleName }) {
  const isSubscribed = (profile) => !toggleName || profile[toggleName];
  const blocksSender = (profile) =>
    toggleName === 'notifyMessages' && profile.blockedUserIds.includes(senderId);
  return profiles.filter(
    (profile) => profile.id !== senderId && isSubscribed(profile) && !blocksSender(profile),
  );
}

/** Returns `{ userId, token }` for each device of `profiles`. */
export function listPushRecipients(profiles) {
  return profiles.flatMap(({ id, pushTokens }) =>
    // The rules cannot check the elements of a list, so a client can store any value there.
    [...new Set(pushTokens)]
      .filter((token) => typeof token === 'string' && token.length <= MAX_PUSH_TOKEN_LENGTH)
      .map((token) => ({ userId: id, token })),
  );
}
