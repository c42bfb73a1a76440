/** The key is also the serialized request, with `params` in a fixed order. */
export function buildQueryKey(query, params) {
  const sortedParams = Object.keys(params)
    .sort()
    .map((name) => [name, params[name]]);
  return JSON.stringify([query.name, Object.fromEntries(sortedParams)]);
}

/** Also accepts a corrupt stored key. */
export function getQueryName(key) {
  return key.split('"', 2)[1];
}
