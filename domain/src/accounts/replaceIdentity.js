import { isPlainObject } from '../common/index.js';
import { NAME_FIELDS_BY_ID_FIELD, PERSON_ID_SUFFIXES } from './storedData.js';

const ID_FIELD_PATTERN = new RegExp(`(${PERSON_ID_SUFFIXES.join('|')})s?$`, 'i');
const ID_MAP_SUFFIX = 'ByPlayerId';

/** Returns the field name of a map's values, `eliminatorIds` for `eliminatorIdsByPlayerId`, or null. */
function getMapValueField(field) {
  return field.endsWith(ID_MAP_SUFFIX) ? field.slice(0, -ID_MAP_SUFFIX.length) : null;
}

/**
 * Returns a copy of `document` in which every reference to `fromId`, at any depth, holds the id
 * and name of `identity` (`{ playerId, userId, displayName }`). Timestamps are kept as they are.
 */
export function replaceIdentity(document, fromId, identity) {
  const replaceId = (id) => (id === fromId ? identity.playerId : id);

  function replaceValue(field, value) {
    if (Array.isArray(value)) return value.map((element) => replaceValue(field, element));
    if (!isPlainObject(value)) return ID_FIELD_PATTERN.test(field) ? replaceId(value) : value;
    const valueField = getMapValueField(field);
    if (!valueField) return replaceIdentity(value, fromId, identity);
    return Object.fromEntries(
      Object.entries(value).map(([id, entry]) => [replaceId(id), replaceValue(valueField, entry)]),
    );
  }

  const copy = Object.fromEntries(
    Object.entries(document).map(([field, value]) => [field, replaceValue(field, value)]),
  );
  for (const [idField, nameField] of Object.entries(NAME_FIELDS_BY_ID_FIELD)) {
    if (document[idField] === fromId && nameField in document) {
      copy[nameField] = identity.displayName;
    }
  }
  // Beside `playerId`, `userId` is the player's account: null for a guest or a former player.
  if (document.playerId === fromId && 'userId' in document) copy.userId = identity.userId;
  return copy;
}

function listFieldIds(field, value) {
  if (Array.isArray(value)) return value.flatMap((element) => listFieldIds(field, element));
  if (!isPlainObject(value)) return value && ID_FIELD_PATTERN.test(field) ? [value] : [];
  const valueField = getMapValueField(field);
  return Object.entries(value).flatMap(([key, child]) =>
    valueField ? [key, ...listFieldIds(valueField, child)] : listFieldIds(key, child),
  );
}

/** Returns each distinct id that `replaceIdentity` could replace in `document`. */
export function listPersonIds(document) {
  return [...new Set(listFieldIds('', document))];
}
