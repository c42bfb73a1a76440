import { isDeepStrictEqual } from 'node:util';
import { chipSetSchema, sortChips } from '@feltnight/domain/chips';
import { clubIdSchema, RefusalError } from '@feltnight/domain/common';
import { getDocument, listDocuments, queryClub } from '../common/index.js';

/** `expectedChipSet` is the set that the form opened with. */
export const saveChipSet = {
  access: 'organiser',
  schema: clubIdSchema.shape({ chipSet: chipSetSchema, expectedChipSet: chipSetSchema }),
  execute: ({ database }, { clubId, expectedChipSet, ...input }) =>
    database.runTransaction(async (transaction) => {
      const chipSet = sortChips(input.chipSet);
      const clubReference = database.doc(`clubs/${clubId}`);
      const [{ chipSet: storedChipSet = [] }, displays] = await Promise.all([
        getDocument(clubReference, transaction),
        listDocuments(queryClub(database, 'displays', clubId), transaction),
      ]);
      if (isDeepStrictEqual(storedChipSet, chipSet)) return;
      if (!isDeepStrictEqual(storedChipSet, expectedChipSet)) {
        throw new RefusalError(
          'outdated',
          'The chips have changed since you opened this. Cancel to see the new set.',
        );
      }
      transaction.update(clubReference, { chipSet });
      displays.forEach(({ id }) => transaction.update(database.doc(`displays/${id}`), { chipSet }));
    }),
};
