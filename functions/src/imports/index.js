import { clubIdSchema } from '@feltnight/domain/common';
import { importChunkSchema, importIdsSchema } from '@feltnight/domain/imports';
import { incrementResultsRevision, listDocuments, queryClub } from '../common/index.js';
import { importChunk } from './importChunk.js';
import { undoImport } from './undoImport.js';

/** Rebuilds the standings once for the whole import, and for any earlier one that was interrupted. */
async function finishImport({ database }, { clubId }) {
  const incompleteQuery = queryClub(database, 'imports', clubId).where('isComplete', '==', false);
  await database.runTransaction(async (transaction) => {
    const imports = await listDocuments(incompleteQuery, transaction);
    imports.forEach(({ id }) =>
      transaction.update(database.doc(`imports/${id}`), { isComplete: true }),
    );
    incrementResultsRevision(database, clubId, transaction);
  });
}

export const importOperations = {
  importChunk: { access: 'organiser', schema: importChunkSchema, execute: importChunk },
  finishImport: { access: 'organiser', schema: clubIdSchema, execute: finishImport },
  undoImport: { access: 'organiser', schema: importIdsSchema, execute: undoImport },
};
