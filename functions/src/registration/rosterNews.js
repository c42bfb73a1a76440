import { listEnteredUserIds } from '@feltnight/domain/registration';
import { writeNews } from '../news/queueNews.js';

/** Queues news for each member, other than `actorId`, who gains or loses a seat or a wait for one. */
export function writeRosterNews(database, { roster, nextRoster, actorId }, transaction) {
  const [previous, next] = [roster, nextRoster].map(listEnteredUserIds);
  const excludeIds = (ids, excludedIds) =>
    ids.filter((id) => id !== actorId && !excludedIds.includes(id));
  const userIdsByType = {
    seatGained: excludeIds(next.registeredIds, previous.registeredIds),
    seatLost: excludeIds(previous.registeredIds, next.registeredIds),
    waitingEnded: excludeIds(previous.waitingIds, [...next.waitingIds, ...next.registeredIds]),
  };
  const { id: tournamentId, clubId } = roster.tournament;
  for (const [type, userIds] of Object.entries(userIdsByType)) {
    if (userIds.length > 0)
      writeNews(database, { type, clubId, tournamentId, userIds }, transaction);
  }
}
