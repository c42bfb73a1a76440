import { normalizeSearchText } from './collections.js';
import { createTextSchema, DISPLAY_NAME_LENGTHS } from './schemas.js';

export const FORMER_PLAYER_NAME = 'Former player';

// firestore.rules repeats these three checks for the name of a new profile.
// Control, direction and zero-width characters, and blank letters. The joiners U+200C and U+200D
// are allowed, because Persian, Indic scripts and emoji need them.
const HIDDEN_CHARACTER_PATTERN =
  // eslint-disable-next-line no-control-regex -- it exists to find control characters
  /[\u0000-\u001f\u007f-\u009f\u00ad\u061c\u115f\u1160\u180e\u200b\u200e\u200f\u2028-\u202e\u2060-\u206f\u2800\u3164\ufeff\uffa0]/;
const VISIBLE_CHARACTER_PATTERN = /[\p{L}\p{N}\p{P}\p{S}]/u;

/** Returns a key that is equal for names that differ only in case, accents, width or spacing. */
export function normalizeDisplayName(displayName) {
  return normalizeSearchText(displayName.normalize('NFKC')).replace(/\s|\u200c|\u200d|\ufe0f/g, '');
}

export function isVisibleName(displayName) {
  return VISIBLE_CHARACTER_PATTERN.test(displayName) && !HIDDEN_CHARACTER_PATTERN.test(displayName);
}

function isFormerPlayerName(displayName) {
  return normalizeDisplayName(displayName).replace(/[^a-z]/g, '') === 'formerplayer';
}

export function createDisplayNameSchema({ requiredMessage } = {}) {
  return createTextSchema('Name', { ...DISPLAY_NAME_LENGTHS, requiredMessage })
    .test(
      'visible',
      'A name must be visible text, without hidden characters.',
      (name) => !name || isVisibleName(name),
    )
    .test(
      'reserved',
      `"${FORMER_PLAYER_NAME}" marks deleted accounts. Choose another name.`,
      (name) => !name || !isFormerPlayerName(name),
    );
}

export const displayNameSchema = createDisplayNameSchema();
