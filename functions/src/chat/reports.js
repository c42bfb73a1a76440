export async function deleteMessageReports(database, messageId) {
  const reports = await database
    .collection('messageReports')
    .where('messageId', '==', messageId)
    .get();
  const batch = database.batch();
  reports.docs.forEach(({ ref }) => batch.delete(ref));
  await batch.commit();
}
