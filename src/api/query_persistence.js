// Stores each query under its own key, and only when its data changes, so an idle poll writes nothing.
const KEY_PREFIX = 'classroom_cache:';
const PERSISTED_KINDS = ['classrooms', 'feed', 'members'];
// With posts of the maximum size, these limits stay within AsyncStorage's 6 MB on Android.
export const MAX_PERSISTED_POSTS = 50;
export const MAX_PERSISTED_CLASSROOMS = 10;

async function listStorageKeys(storage) {
  return (await storage.getAllKeys()).filter(key => key.startsWith(KEY_PREFIX));
}

function serializeQuery({queryKey, state: {data, dataUpdatedAt}}) {
  return JSON.stringify({
    queryKey,
    updatedAt: dataUpdatedAt,
    data:
      queryKey[0] === 'feed'
        ? {
            posts: data.posts.slice(-MAX_PERSISTED_POSTS),
            cursor: null,
            olderCursor: null,
          }
        : data,
  });
}

export async function deletePersistedQueries(storage) {
  const keys = await listStorageKeys(storage);
  await Promise.all(keys.map(key => storage.removeItem(key)));
}

// Loads the queries of the account uid, and deletes those of any other.
export async function restoreQueries({queryClient, storage, uid}) {
  async function restoreQuery(key) {
    if (key.startsWith(`${KEY_PREFIX}${uid}:`)) {
      const {queryKey, data, updatedAt} = JSON.parse(
        await storage.getItem(key),
      );
      queryClient.setQueryData(queryKey, data, {updatedAt});
    } else {
      await storage.removeItem(key);
    }
  }
  await Promise.all((await listStorageKeys(storage)).map(restoreQuery));
}

// Returns the function that stops persisting.
export function persistQueries({queryClient, storage, uid}) {
  const queryCache = queryClient.getQueryCache();
  const savedDataByQuery = new WeakMap();

  function getStorageKey(query) {
    return `${KEY_PREFIX}${uid}:${query.queryHash}`;
  }

  function deleteQuery(query) {
    savedDataByQuery.delete(query);
    storage.removeItem(getStorageKey(query)).catch(console.error);
  }

  function saveQuery(query) {
    savedDataByQuery.set(query, query.state.data);
    storage
      .setItem(getStorageKey(query), serializeQuery(query))
      .catch(console.error);
    queryCache
      .findAll({queryKey: [query.queryKey[0]]})
      .filter(other => other !== query)
      .sort(
        (first, second) =>
          second.state.dataUpdatedAt - first.state.dataUpdatedAt,
      )
      .slice(MAX_PERSISTED_CLASSROOMS - 1)
      .forEach(deleteQuery);
  }

  return queryCache.subscribe(({type, action, query}) => {
    if (!PERSISTED_KINDS.includes(query.queryKey[0])) {
      return;
    }
    if (type === 'removed') {
      deleteQuery(query);
    } else if (
      action?.type === 'success' &&
      query.state.data !== savedDataByQuery.get(query)
    ) {
      saveQuery(query);
    }
  });
}
