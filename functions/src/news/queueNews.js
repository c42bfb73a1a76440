import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@feltnight/domain/common';

// Longer than the 24 hours for which a failed trigger is retried.
const TIME_TO_LIVE_MS = 7 * DAY_MS;
const ALREADY_EXISTS_CODE = 6;

// News is `{ type, clubId, tournamentId, userIds, actorId }`; see newsAudiences.js for each type.
function buildNewsFields(news) {
  return { ...news, expiresAt: new Date(Date.now() + TIME_TO_LIVE_MS) };
}

/** Stores `news` for the `deliverNews` trigger. A repeated `newsId` stores nothing more. */
export async function queueNews(database, newsId, news) {
  try {
    await database.doc(`news/${newsId}`).create(buildNewsFields(news));
  } catch (error) {
    if (error.code !== ALREADY_EXISTS_CODE) throw error;
  }
}

/** Stores `news` in the `transaction` that causes it, under `news.id` or else a generated id. */
export function writeNews(database, { id = randomUUID(), ...news }, transaction) {
  transaction.create(database.doc(`news/${id}`), buildNewsFields(news));
}
