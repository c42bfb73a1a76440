import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

/**
 * Returns `nextData` with each part that equals `previousData` replaced by that part, so memoized
 * components skip it. The documents of a list are matched by `id`.
 */
export function shareUnchangedData(previousData, nextData) {
  if (!Array.isArray(previousData) || !Array.isArray(nextData)) {
    return copyWithStructuralSharing(previousData, nextData);
  }
  const previousById = new Map(previousData.map((document) => [document?.id, document]));
  const documents = nextData.map((document) =>
    copyWithStructuralSharing(previousById.get(document.id), document),
  );
  const isUnchanged =
    documents.length === previousData.length &&
    documents.every((document, index) => document === previousData[index]);
  return isUnchanged ? previousData : documents;
}
