function createEmitter() {
  const handlers = new Set();
  return {
    subscribe(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    emitValue: (value) => handlers.forEach((handler) => handler(value)),
  };
}

function createFakeApi({ user, queries, apiOverrides, link }) {
  const dataByQueryName = { ...queries };
  const listeners = new Set();
  let idCount = 0;

  function readData(queryName, params) {
    const data = dataByQueryName[queryName];
    return typeof data === 'function' ? data(params) : data;
  }

  function deliverData({ queryName, params, onData, onError }) {
    const data = readData(queryName, params);
    if (data instanceof Error) onError(data);
    else if (data !== undefined) onData(data, { isFromCache: false });
  }

  const findListeners = (queryName) =>
    [...listeners].filter((listener) => listener.queryName === queryName);

  return {
    subscribeToUser(onChange) {
      onChange(user);
      return () => {};
    },
    subscribeToQuery({ name: queryName }, params, observer) {
      const listener = { queryName, params, ...observer };
      listeners.add(listener);
      deliverData(listener);
      return () => listeners.delete(listener);
    },
    fetchQuery: async (query, params) => readData(query.name, params),
    measureClockOffset: async () => 0,
    fetchCurrentDocument: async (query, params) => readData(query.name, params),
    async pingServer() {
      if (!link.isOnline) throw new TypeError('Network request failed');
    },
    restartConnection: async () => {},
    warmTournamentCommands: async () => {},
    markChatRead: async () => {},
    savePushToken: async () => {},
    generateId: () => `generated-${(idCount += 1)}`,

    setQueryData(queryName, data) {
      dataByQueryName[queryName] = data;
      findListeners(queryName).forEach(deliverData);
    },
    emitCachedData: (queryName, data) =>
      findListeners(queryName).forEach(({ onData }) => onData(data, { isFromCache: true })),
    countListeners: (queryName) => findListeners(queryName).length,
    listOpenQueryNames: () => [...listeners].map(({ queryName }) => queryName).sort(),
    ...apiOverrides,
  };
}

export function createMemoryStorage(values = {}) {
  return {
    values,
    getItem: async (key) => values[key] ?? null,
    async setItem(key, value) {
      values[key] = value;
    },
    async removeItem(key) {
      delete values[key];
    },
  };
}

/**
 * Creates the services that both apps share, for component tests. Each value of `queries` is the
 * data of that query name, an Error, or a function of the params. A missing name stays loading.
 */
export function createFakeServices({ user, queries = {}, api = {}, isOnline = true, storage }) {
  const link = { isOnline };
  const network = createEmitter();
  const foreground = createEmitter();
  return {
    api: createFakeApi({ user, queries, apiOverrides: api, link }),
    storage: storage ?? createMemoryStorage(),
    networkStatus: {
      subscribe(handler) {
        handler(isOnline);
        return network.subscribe(handler);
      },
      setIsOnline(value) {
        link.isOnline = value;
        network.emitValue(value);
      },
    },
    appLifecycle: {
      isInForeground: () => true,
      waitUntilLaunched: async () => {},
      subscribeToForeground: foreground.subscribe,
      enterForeground: foreground.emitValue,
    },
  };
}
