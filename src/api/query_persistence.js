// Stores each query under its own key, and only when its data changes, so an idle poll writes nothing.
const KEY_PREFIX = 'classroom_cache:';
const PERSISTED_KINDS = ['classrooms', 'feed', 'members'];
export const MAX_PERSISTED_POSTS = 50;
export const MAX_PERSISTED_CLASSROOMS = 10;
// On Android, AsyncStorage holds 6 MB in all and cannot read a row above 2 MB. The classroom list,
// feeds and member lists together stay below 4 MB, which leaves room for drafts and settings.
const MAX_QUERY_BYTES = 192 * 1024;

async function listStorageKeys(storage) {
  return (await storage.getAllKeys()).filter(key => key.startsWith(KEY_PREFIX));
}

function countJsonBytes(value) {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}

function selectLatestPosts(posts) {
  const latestPosts = posts.slice(-MAX_PERSISTED_POSTS);
  let byteCount = countJsonBytes(latestPosts);
  while (byteCount > MAX_QUERY_BYTES) {
    byteCount -= countJsonBytes(latestPosts.shift());
  }
  return latestPosts;
}

// Returns null for a list above MAX_QUERY_BYTES, because a part of it would be taken for the whole.
function selectPersistedData({queryKey, state: {data}}) {
  if (queryKey[0] === 'feed') {
    return {
      posts: selectLatestPosts(data.posts),
      cursor: null,
      olderCursor: null,
    };
  }
  return countJsonBytes(data) <= MAX_QUERY_BYTES ? data : null;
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
    const data = selectPersistedData(query);
    if (data === null) {
      deleteQuery(query);
      return;
    }
    const {queryKey, state} = query;
    savedDataByQuery.set(query, state.data);
    const json = JSON.stringify({
      queryKey,
      data,
      updatedAt: state.dataUpdatedAt,
    });
    storage.setItem(getStorageKey(query), json).catch(console.error);
    queryCache
      .findAll({queryKey: [queryKey[0]]})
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
