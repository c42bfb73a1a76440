import { groupBy } from '../common/index.js';

/** Returns `{ messageId, reportCount }` for each reported message, most recently reported first. */
export function groupReportsByMessage(reports) {
  const sortedReports = [...reports].sort((first, second) => second.createdAt - first.createdAt);
  return [...groupBy(sortedReports, ({ messageId }) => messageId)].map(
    ([messageId, messageReports]) => ({ messageId, reportCount: messageReports.length }),
  );
}
