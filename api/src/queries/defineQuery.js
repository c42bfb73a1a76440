/**
 * `buildTarget(database, params)` returns a Firestore query or document reference. `name` is part
 * of the stored cache's keys, so changing it needs a migration.
 */
export function defineQuery(name, buildTarget) {
  return { name, buildTarget };
}

/**
 * A query whose data is `{ count }`, the size of `buildCountedTarget`. Firestore cannot listen to a
 * count, so it is read again whenever the result of `buildTarget` changes.
 */
export function defineCountQuery(name, { buildTarget, buildCountedTarget }) {
  return { name, buildTarget, buildCountedTarget };
}
