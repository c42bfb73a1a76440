/**
 * `buildTarget(database, params)` returns a Firestore query or document reference. `name` is part
 * of the stored cache's keys, so changing it needs a migration.
 */
export function defineQuery(name, buildTarget) {
  return { name, buildTarget };
}
