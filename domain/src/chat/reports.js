/** Returns `{ messageId, reportCount }` for each reported message, most recently reported first. */
export function groupReportsByMessage(reports) {
  const reportCounts = new Map();
  [...reports]
    .sort((first, second) => second.createdAt - first.createdAt)
    .forEach(({ messageId }) =>
      reportCounts.set(messageId, (reportCounts.get(messageId) ?? 0) + 1),
    );
  return [...reportCounts].map(([messageId, reportCount]) => ({ messageId, reportCount }));
}
