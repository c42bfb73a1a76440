import { RefusalError } from '@feltnight/domain';
import { getDocument } from '../common/index.js';

/**
 * Like `getClubDocument`, but returns null for a missing document, so that a create or a delete
 * can be repeated.
 */
export async function findClubDocument(reference, clubId, transaction) {
  const document = await getDocument(reference, transaction);
  if (document && document.clubId !== clubId) {
    throw new RefusalError('not-found', "That doesn't exist in this club.", {
      path: reference.path,
      clubId,
    });
  }
  return document;
}
