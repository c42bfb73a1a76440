import { splitIntoChunks } from '@feltnight/domain/common';

// Keeps each commit, with its index entries, far below Firestore's 10 MiB.
const CHUNK_SIZE = 200;

/** Returns the references of the documents of `query`, in chunks that fit one commit. */
export async function listReferenceChunks(query) {
  const { docs } = await query.select().get();
  return splitIntoChunks(
    docs.map(({ ref }) => ref),
    CHUNK_SIZE,
  );
}

export async function deleteMatches(query) {
  for (const references of await listReferenceChunks(query)) {
    const batch = query.firestore.batch();
    references.forEach((reference) => batch.delete(reference));
    await batch.commit();
  }
}
