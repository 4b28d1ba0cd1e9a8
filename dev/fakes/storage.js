export function createFakeKeyValueStorage() {
  const values = new Map();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async key => values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
}

export function createFakeKeychain(storage = createFakeKeyValueStorage()) {
  return {
    readSecret: key => storage.getItem(`keychain:${key}`),
    writeSecret: (key, value) => storage.setItem(`keychain:${key}`, value),
    deleteSecret: key => storage.removeItem(`keychain:${key}`),
  };
}
