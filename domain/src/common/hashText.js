/** Returns an unsigned 32-bit hash of `text`. Not cryptographic. */
export function hashText(text) {
  return [...text].reduce((hash, character) => (hash * 31 + character.codePointAt(0)) >>> 0, 7);
}
