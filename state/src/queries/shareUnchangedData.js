import isDeepEqual from 'fast-deep-equal';

function keepIfEqual(previousValue, nextValue) {
  return isDeepEqual(previousValue, nextValue) ? previousValue : nextValue;
}

/**
 * Returns `nextData`, a document or a list, with the objects of `previousData` in place of equal
 * ones, so that memoized components skip them. The documents of a list are matched by `id`.
 */
export function shareUnchangedData(previousData, nextData) {
  if (!Array.isArray(previousData) || !Array.isArray(nextData)) {
    return keepIfEqual(previousData, nextData);
  }
  const previousById = new Map(previousData.map((document) => [document?.id, document]));
  const documents = nextData.map((document) =>
    keepIfEqual(previousById.get(document.id), document),
  );
  return keepIfEqual(previousData, documents);
}
