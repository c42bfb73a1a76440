import { HOUR_MS } from '@feltnight/domain/common';
import { readSnapshot } from '../common/index.js';
import { queueNews } from './queueNews.js';

// The window is hours wide, so a missed run delays a reminder and loses none.
const MAX_NOTICE_MS = 24 * HOUR_MS;
const MIN_NOTICE_MS = 18 * HOUR_MS;

/** Queues one reminder for each start time of a tournament that is about a day away. */
export async function queueReminders({ database }, nowMs) {
  const snapshots = database
    .collection('tournaments')
    .where('state', '==', 'scheduled')
    .where('startsAt', '>', new Date(nowMs + MIN_NOTICE_MS))
    .where('startsAt', '<=', new Date(nowMs + MAX_NOTICE_MS))
    .select('clubId', 'startsAt')
    .stream();
  for await (const snapshot of snapshots) {
    const { id: tournamentId, clubId, startsAt } = readSnapshot(snapshot);
    const news = { type: 'reminder', clubId, tournamentId, startsAt };
    await queueNews(database, `reminder-${tournamentId}-${startsAt}`, news);
  }
}
