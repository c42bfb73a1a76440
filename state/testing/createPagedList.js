/** Returns the fake data of a paged query over `documents`, which are in the query's order. */
export function createPagedList(documents) {
  const findEndIndex = ([, cursorId]) => documents.findIndex(({ id }) => id === cursorId) + 1;
  return ({ after, through, maxCount }) => {
    const startIndex = after ? findEndIndex(after) : 0;
    return documents.slice(startIndex, through ? findEndIndex(through) : startIndex + maxCount);
  };
}
