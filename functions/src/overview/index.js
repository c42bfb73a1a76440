import { createRange, sumBy } from '@feltnight/domain/common';
import { buildSummaryPages, MAX_SUMMARY_PAGE_COUNT } from '@feltnight/domain/overview';

/**
 * Replaces the club's overview totals with those of `tournaments`, which are all its finished
 * tournaments. It only writes, so it can follow other writes in `transaction`.
 */
export function writeClubSummary(database, { clubId, tournaments }, transaction) {
  const pages = buildSummaryPages(tournaments);
  const includedCount = sumBy(pages, (page) => page.tournaments.length);
  const summaryReference = database.doc(`clubSummaries/${clubId}`);
  transaction.set(summaryReference, {
    clubId,
    tournamentCount: tournaments.length,
    omittedTournamentCount: tournaments.length - includedCount,
  });
  // Unused pages are deleted, so that none keeps the id or name of a deleted account.
  createRange(MAX_SUMMARY_PAGE_COUNT).forEach((pageIndex) => {
    const pageReference = summaryReference.collection('pages').doc(String(pageIndex));
    if (pageIndex < pages.length) transaction.set(pageReference, { clubId, ...pages[pageIndex] });
    else transaction.delete(pageReference);
  });
}
