import { expect } from 'vitest';
import { updateProfile } from './chat.js';
import { listMails } from './clients.js';
import { createClub, findDocuments } from './fixtures.js';

/** Creates a club of Maya (the organiser), Priya and Tom. Each member's push token is their name. */
export async function createClubWithTokens(overrides) {
  const { club, members } = await createClub({ memberCount: 3, ...overrides });
  await Promise.all(
    members.map((member) => updateProfile(member, { pushTokens: [member.displayName] })),
  );
  const [maya, priya, tom] = members;
  return { club, members, maya, priya, tom };
}

/** Waits until the club has news of `type`, and all its news has been delivered. */
export async function waitForNews(club, type) {
  const isDelivered = async () => {
    const newsList = await findDocuments('news', { clubId: club.id });
    return (
      newsList.some((news) => news.type === type) && newsList.every((news) => news.isDelivered)
    );
  };
  await expect.poll(isDelivered).toBe(true);
}

/** Returns a name for each mail to `members` whose subject starts with `prefix`. */
export async function listMailedNames(members, prefix) {
  const names = await Promise.all(
    members.map(async ({ email, displayName }) =>
      (await listMails(email))
        .filter(({ subject }) => subject.startsWith(prefix))
        .map(() => displayName),
    ),
  );
  return names.flat().sort();
}

/** Returns the token of each of the club's push messages whose title starts with `prefix`. */
export async function listPushedNames(club, prefix = '') {
  const pushMessages = await findDocuments('pushMessages', { 'data.clubId': club.id });
  return pushMessages
    .filter(({ title }) => title.startsWith(prefix))
    .map(({ token }) => token)
    .sort();
}
