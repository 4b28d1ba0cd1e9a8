import {types} from 'mobx-state-tree';

export const LockStore = types.model('LockStore', {});
