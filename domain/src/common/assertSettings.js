/** Throws an error that names each setting of `valuesByName` that is empty. */
export function assertSettings(valuesByName) {
  const missingNames = Object.keys(valuesByName).filter((name) => !valuesByName[name]);
  if (missingNames.length > 0) {
    throw new Error(`Missing settings: ${missingNames.join(', ')}. See .env.example.`);
  }
}
