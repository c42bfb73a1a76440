import { buildMagicLinkUrl, parseMagicLinkToken } from '@feltnight/domain/accounts';
import { listMails } from './clients.js';
import { generateId } from './fixtures.js';
import { database, services } from './stack.js';

export function generateEmail() {
  return `${generateId()}@feltnight.test`;
}

export function markUnverified(user) {
  return services.auth.updateUser(user.id, { emailVerified: false });
}

/** Returns the newest token mailed to `email`, or null when there is none. */
export async function readMagicLinkToken(email) {
  const tokens = (await listMails(email)).map(({ text }) => parseMagicLinkToken(text));
  return tokens.find(Boolean) ?? null;
}

/** Returns the link in the newest mail to `email` as a path, which either app can open. */
export async function readMagicLinkPath(email) {
  return buildMagicLinkUrl('/', await readMagicLinkToken(email));
}

/** Returns the path of each document in the database whose path or fields hold one of `texts`. */
export async function findPathsContaining(texts) {
  const rootCollections = await database.listCollections();
  const queries = [
    ...rootCollections,
    ...['slots', 'pages'].map((name) => database.collectionGroup(name)),
  ];
  const snapshots = await Promise.all(queries.map((query) => query.get()));
  return snapshots
    .flatMap(({ docs }) => docs)
    .filter((snapshot) => {
      const content = snapshot.ref.path + JSON.stringify(snapshot.data());
      return texts.some((text) => content.includes(text));
    })
    .map(({ ref }) => ref.path);
}
