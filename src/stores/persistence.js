import {
  addDisposer,
  applySnapshot,
  getEnv,
  getSnapshot,
  getType,
  onSnapshot,
} from 'mobx-state-tree';

// Applies each property of values that the store's type accepts. The others, such as an option that
// a later release wrote, keep their current value.
export function applyValidProperties(store, values) {
  const snapshot = getSnapshot(store);
  const validEntries = Object.entries(values).filter(([name, value]) =>
    getType(store).is({...snapshot, [name]: value}),
  );
  applySnapshot(store, {...snapshot, ...Object.fromEntries(validEntries)});
}

// Loads the store's properties from key-value storage, then saves them at every change.
export async function persistStore(store, storageKey) {
  const {keyValueStorage} = getEnv(store);
  try {
    const storedJson = await keyValueStorage.getItem(storageKey);
    if (storedJson) {
      applyValidProperties(store, JSON.parse(storedJson));
    }
  } catch (error) {
    // The store keeps its defaults, because an unreadable value would otherwise fail every launch.
    console.error(error);
  }
  addDisposer(
    store,
    onSnapshot(store, snapshot => {
      keyValueStorage
        .setItem(storageKey, JSON.stringify(snapshot))
        .catch(console.error);
    }),
  );
}
