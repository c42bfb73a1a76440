import { createTransform } from 'redux-persist';

// A field that starts as null, such as the user, later holds an object.
function hasTypeOf(value, initialValue) {
  if (value === null) return initialValue === null;
  return (
    typeof value === typeof initialValue && Array.isArray(value) === Array.isArray(initialValue)
  );
}

/** Resets each stored field of a slice whose type differs from that in `initialState`. */
export function createTypeCheckTransform(initialState) {
  const restoreField = (value, key) =>
    hasTypeOf(value, initialState[key]) ? value : initialState[key];
  return createTransform(null, restoreField, { whitelist: Object.keys(initialState) });
}
