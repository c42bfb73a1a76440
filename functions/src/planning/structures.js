import { indexLevels } from '@feltnight/domain/clock';
import { findClubDocument } from '../common/index.js';

export async function saveBlindStructure({ database }, { clubId, structureId, name, levels }) {
  const reference = database.doc(`blindStructures/${structureId}`);
  await database.runTransaction(async (transaction) => {
    await findClubDocument(reference, clubId, transaction);
    transaction.set(reference, { clubId, name, levels: indexLevels(levels) });
  });
}

/** Tournaments that use the structure keep their own copy of its levels. */
export async function deleteBlindStructure({ database }, { clubId, structureId }) {
  const reference = database.doc(`blindStructures/${structureId}`);
  await database.runTransaction(async (transaction) => {
    if (await findClubDocument(reference, clubId, transaction)) transaction.delete(reference);
  });
}
