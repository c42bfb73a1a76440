import { indexLevels } from '@feltnight/domain/clock';
import { mergeFormValues } from '@feltnight/domain/common';
import { blindStructureSchema } from '@feltnight/domain/structures';
import { findClubDocument, queryClub } from '../common/index.js';

export async function saveBlindStructure({ database }, input) {
  const { clubId, structureId } = input;
  const reference = database.doc(`blindStructures/${structureId}`);
  await database.runTransaction(async (transaction) => {
    const { name, levels } = mergeFormValues(blindStructureSchema, {
      input,
      storedValues: await findClubDocument(reference, clubId, transaction),
      subject: 'structure',
    });
    transaction.set(reference, { clubId, name, levels: indexLevels(levels) });
  });
}

/** Published tournaments keep their copy of the levels, and drafts get the levels as they are now. */
export async function deleteBlindStructure({ database }, { clubId, structureId }) {
  const reference = database.doc(`blindStructures/${structureId}`);
  const draftsQuery = queryClub(database, 'tournaments', clubId)
    .where('state', '==', 'draft')
    .where('structureId', '==', structureId)
    .select();
  await database.runTransaction(async (transaction) => {
    const structure = await findClubDocument(reference, clubId, transaction);
    if (!structure) return;
    const drafts = await transaction.get(draftsQuery);
    drafts.forEach(({ ref }) => transaction.update(ref, { levels: structure.levels }));
    transaction.delete(reference);
  });
}
