/** Returns localStorage behind the asynchronous interface that redux-persist expects. */
export function createStorage(keyPrefix) {
  return {
    getItem: async (key) => localStorage.getItem(keyPrefix + key),
    setItem: async (key, value) => localStorage.setItem(keyPrefix + key, value),
    removeItem: async (key) => localStorage.removeItem(keyPrefix + key),
  };
}
