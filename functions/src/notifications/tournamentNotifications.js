import { selectEditNewsType } from '@feltnight/domain/notifications';
import { listDocuments } from '../common/index.js';
import { queueNews } from '../news/queueNews.js';

function queueTournamentNews(database, newsId, { id, clubId }, fields) {
  return queueNews(database, newsId, { clubId, tournamentId: id, ...fields });
}

async function notifyOfPublication({ database }, tournament) {
  const { id, announcedTournamentCount, publishedBy = null } = tournament;
  // Of several tournaments published together, only the first is announced.
  if (announcedTournamentCount === 0) return;
  const fields = { type: 'publication', actorId: publishedBy };
  await queueTournamentNews(database, `publication-${id}`, tournament, fields);
}

async function notifyOfEdit({ database }, { eventId, before, after }) {
  const type = selectEditNewsType(before, after);
  if (type) await queueTournamentNews(database, `edit-${eventId}`, after, { type });
  if (after.remindedAt && !before.remindedAt) {
    const fields = { type: 'answerReminder' };
    await queueTournamentNews(database, `answer-reminder-${after.id}`, after, fields);
  }
}

async function notifyOfCancellation({ database, pushGateway }, { before, after }) {
  const [cancellation] = await listDocuments(
    database
      .collection('tournamentEvents')
      .where('tournamentId', '==', after.id)
      .where('type', '==', 'cancelTournament'),
  );
  await pushGateway.retractPushMessages(`publication-${after.id}`);
  await queueTournamentNews(database, `cancellation-${after.id}`, after, {
    type: 'cancellation',
    actorId: cancellation?.actorId ?? null,
    userIds: before.waitingList.map(({ playerId }) => playerId),
  });
}

/** Queues the news of a publication, a new time or venue, a reminder to answer or a cancellation. */
export async function notifyOfTournamentChange(services, change) {
  const { before, after } = change;
  const previousState = before?.state ?? 'draft';
  if (after?.state === 'scheduled' && previousState === 'draft') {
    await notifyOfPublication(services, after);
  } else if (after?.state === 'scheduled' && previousState === 'scheduled') {
    await notifyOfEdit(services, change);
  } else if (after?.state === 'cancelled' && !['draft', 'cancelled'].includes(previousState)) {
    await notifyOfCancellation(services, change);
  }
}
