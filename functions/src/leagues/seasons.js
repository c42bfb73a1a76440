import { buildStandingsId, RefusalError } from '@feltnight/domain/common';
import { countDaysBetween, getClubDate } from '@feltnight/domain/leagues';
import { addCalendarDays } from '@feltnight/domain/planning';
import { describeChampions, listChampions } from '@feltnight/domain/standings';
import {
  getClubDocument,
  getDocument,
  incrementResultsRevision,
  listDocuments,
  queryOpenTournaments,
} from '../common/index.js';
import { notifyMembers } from '../notifications/notifyMembers.js';
import { rebuildClubResults } from '../standings/index.js';

// A league that ended longer ago still shows its champion, but is closed without a notification.
const RECENT_DAY_COUNT = 14;
const PAGE_SIZE = 200;

function getStandings(database, { id, clubId }, transaction) {
  return getDocument(database.doc(`standings/${buildStandingsId(clubId, id)}`), transaction);
}

function assertClosable({ standings, openTournaments }, request) {
  const tournamentInProgress = openTournaments.find(({ state }) => state !== 'scheduled');
  if (tournamentInProgress) {
    throw new RefusalError(
      'league-in-progress',
      `${tournamentInProgress.title} is being played. Finish it before you close the season.`,
      { tournamentId: tournamentInProgress.id },
    );
  }
  const counts = {
    finishedCount: standings?.tournamentCount ?? 0,
    scheduledCount: openTournaments.length,
  };
  if (
    counts.finishedCount !== request.expectedFinishedCount ||
    counts.scheduledCount !== request.expectedScheduledCount
  ) {
    const userMessage = "The league's tournaments have just changed. Check them and try again.";
    throw new RefusalError('stale-league', userMessage, counts);
  }
}

/** Its scheduled tournaments stay scheduled, but leave the league. Repeating it changes nothing. */
export async function closeLeague({ database }, request) {
  const { clubId, leagueId } = request;
  const reference = database.doc(`leagues/${leagueId}`);
  await database.runTransaction(async (transaction) => {
    const league = await getClubDocument(reference, clubId, transaction);
    const [standings, openTournaments] = await Promise.all([
      getStandings(database, league, transaction),
      listDocuments(queryOpenTournaments(database, league), transaction),
    ]);
    if (league.closedAt && openTournaments.length === 0) return;
    assertClosable({ standings, openTournaments }, request);
    for (const { id } of openTournaments) {
      transaction.update(database.doc(`tournaments/${id}`), { leagueId: null });
    }
    transaction.update(reference, { closedAt: new Date() });
    incrementResultsRevision(database, clubId, transaction, []);
  });
}

export async function reopenLeague({ database }, { clubId, leagueId }) {
  const reference = database.doc(`leagues/${leagueId}`);
  await database.runTransaction(async (transaction) => {
    const league = await getClubDocument(reference, clubId, transaction);
    const club = await getDocument(database.doc(`clubs/${clubId}`), transaction);
    if (league.endDate < getClubDate(club, Date.now())) {
      const userMessage = 'Its end date has passed. To reopen it, edit it and choose a later one.';
      throw new RefusalError('league-ended', userMessage, { leagueId });
    }
    transaction.update(reference, { closedAt: null });
    incrementResultsRevision(database, clubId, transaction, []);
  });
}

/** Closes the leagues of every club whose end date has recently passed. */
export async function closeEndedLeagues(services, nowMs) {
  const utcDate = getClubDate({ timeZone: 'UTC' }, nowMs);
  const query = services.database
    .collection('leagues')
    .where('endDate', '>=', addCalendarDays(utcDate, -RECENT_DAY_COUNT))
    .where('endDate', '<=', utcDate)
    .orderBy('endDate')
    .select('clubId', 'closedAt', 'endDate')
    .limit(PAGE_SIZE);
  let page = await query.get();
  while (!page.empty) {
    const openLeagues = page.docs.filter((league) => !league.get('closedAt'));
    for (const clubId of new Set(openLeagues.map((league) => league.get('clubId')))) {
      await rebuildClubResults(services, clubId);
    }
    page = await query.startAfter(page.docs.at(-1)).get();
  }
}

/** Tells the members who the champion is, once for each `eventId`. */
export async function notifyOfSeasonEnd(services, { eventId, before, after: league }) {
  if (before.closedAt || !league.closedAt) return;
  const closedDate = getClubDate({ timeZone: 'UTC' }, league.closedAt);
  if (countDaysBetween(league.endDate, closedDate) > RECENT_DAY_COUNT) return;
  // An imported league takes its end date from its last result, which ends no season.
  if (league.importId && closedDate >= league.endDate) return;
  const champions = listChampions((await getStandings(services.database, league))?.rows ?? []);
  const { id, clubId, name } = league;
  await notifyMembers(services, {
    notificationId: eventId,
    clubId,
    toggleName: 'notifyTournaments',
    buildNotification: (club) => ({
      title: champions.length > 0 ? describeChampions(champions, league) : `${name} is over`,
      body: `See the final standings · ${club.name}`,
      data: {
        path: `clubs/${clubId}/standings?leagueId=${id}`,
        clubId,
        channelId: 'tournaments',
        senderId: null,
      },
    }),
  });
}
