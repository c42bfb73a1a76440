import { buildRegistrationId } from '@feltnight/domain/common';
import { convertToStoredFields } from '../common/index.js';

// A version of 200 players takes about 150 kB of the document's 1 MiB.
const MAX_VERSION_COUNT = 4;

/** Returns the `replacedVersions` of the tournament that replaces this one, oldest first. */
export function addReplacedVersion({ tournament, registrations }) {
  const { id, replacedVersions = [], ...fields } = tournament;
  const version = {
    // A waiting player has no registration, through which an account deletion would find them.
    fields: { ...fields, waitingList: [] },
    // Without `id`, which holds a player's id where an identity rewrite does not look.
    registrations: registrations.map(({ id, ...rest }) => rest),
  };
  const [original, ...later] = [...replacedVersions, version];
  return [original, ...later.slice(1 - MAX_VERSION_COUNT)];
}

/**
 * Returns `{ tournament, registrations }` as they were before the import that replaced
 * `tournament`, passing over the versions of imports that are not among `keptImportIds`. Returns
 * null when no version is left.
 */
export function restoreReplacedVersion({ id, replacedVersions = [] }, keptImportIds) {
  const index = replacedVersions.findLastIndex(
    ({ fields }) => !fields.importId || keptImportIds.includes(fields.importId),
  );
  if (index === -1) return null;
  const { fields, registrations } = replacedVersions[index];
  return {
    tournament: { ...fields, id, replacedVersions: replacedVersions.slice(0, index) },
    registrations: registrations.map((registration) => ({
      ...registration,
      id: buildRegistrationId(id, registration.playerId),
    })),
  };
}

export function writeTournament(database, { tournament, registrations }, transaction) {
  transaction.set(database.doc(`tournaments/${tournament.id}`), convertToStoredFields(tournament));
  for (const registration of registrations) {
    const reference = database.doc(`registrations/${registration.id}`);
    transaction.set(reference, convertToStoredFields(registration));
  }
}
