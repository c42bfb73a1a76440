import { deleteMatches } from '../common/index.js';

export function deleteMessageReports(database, messageId) {
  return deleteMatches(database.collection('messageReports').where('messageId', '==', messageId));
}
