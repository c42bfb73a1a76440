import { array, object, string } from 'yup';
import { displayNameSchema, idSchema, LIMITS, normalizeDisplayName } from '../common/index.js';

const GUEST_COUNT_MESSAGE = `Add 1 to ${LIMITS.maxPlayerCount} guests at a time.`;
const MAX_QUOTED_LENGTH = 40;
const LIST_MARKER_PATTERN = /^(\d{1,3}[.)]|[-*•])\s+/;

export const guestIdsSchema = object({ clubId: idSchema, guestId: idSchema });

export const guestMergeFormSchema = object({ targetGuestId: string().required('Choose a guest.') });

export const mergeGuestsSchema = guestIdsSchema.shape({
  targetGuestId: idSchema.test(
    'other-guest',
    'Choose another guest.',
    (targetGuestId, { parent }) => targetGuestId !== parent.guestId,
  ),
});

export const addGuestsSchema = object({
  clubId: idSchema,
  guests: array(object({ id: idSchema, displayName: displayNameSchema }).required())
    .required(GUEST_COUNT_MESSAGE)
    .min(1, GUEST_COUNT_MESSAGE)
    .max(LIMITS.maxPlayerCount, GUEST_COUNT_MESSAGE),
});

function getNameErrorMessage(name) {
  try {
    displayNameSchema.validateSync(name);
    return null;
  } catch (error) {
    return `"${name.slice(0, MAX_QUOTED_LENGTH)}": ${error.message}`;
  }
}

/**
 * Reads a pasted list, with a name on each line or commas between the names of a single line.
 * Returns `{ newNames, knownNames, error }`, where `knownNames` are among `clubPlayers`.
 */
export function parseGuestNames(text, clubPlayers) {
  const lines = text.trim().split(/[\r\n]+/);
  const names = (lines.length === 1 ? lines[0].split(/[,;\t]/) : lines)
    .map((line) => line.replace(/\s+/g, ' ').trim().replace(LIST_MARKER_PATTERN, ''))
    .filter(Boolean);
  const namesByKey = new Map(names.map((name) => [normalizeDisplayName(name), name]));
  const knownKeys = new Set(
    clubPlayers.map(({ displayName }) => normalizeDisplayName(displayName)),
  );
  const selectNames = (isKnown) =>
    [...namesByKey].filter(([key]) => knownKeys.has(key) === isKnown).map(([, name]) => name);

  const newNames = selectNames(false);
  const error =
    newNames.length > LIMITS.maxPlayerCount
      ? GUEST_COUNT_MESSAGE
      : (newNames.map(getNameErrorMessage).find(Boolean) ?? null);
  return { newNames, knownNames: selectNames(true), error };
}
