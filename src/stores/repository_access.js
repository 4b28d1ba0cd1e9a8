import {getEnv, getRoot} from 'mobx-state-tree';

// Returns query(repositories). Reading data_revision makes the calling view or observer reload after
// a data change.
export function readData(node, query) {
  return query(getEnv(node).repositories, getRoot(node).data_revision);
}

// Runs update(repositories) in one transaction, reports the change and returns update's result.
export function writeData(node, update) {
  const {repositories} = getEnv(node);
  const result = repositories.runInTransaction(() => update(repositories));
  getRoot(node).notifyDataChanged();
  return result;
}
