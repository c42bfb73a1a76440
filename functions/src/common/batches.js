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

/** Deletes the documents of `query` a chunk at a time, each after those of its `subcollections`. */
export async function deleteMatches(query, subcollections = []) {
  let chunk;
  do {
    chunk = await query.select().limit(CHUNK_SIZE).get();
    const children = chunk.docs.flatMap(({ ref }) =>
      subcollections.map((id) => ref.collection(id)),
    );
    await Promise.all(children.map((collection) => deleteMatches(collection)));
    const batch = query.firestore.batch();
    chunk.forEach(({ ref }) => batch.delete(ref));
    if (!chunk.empty) await batch.commit();
  } while (chunk.size === CHUNK_SIZE);
}
