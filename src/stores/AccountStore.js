import {types} from 'mobx-state-tree';

export const AccountStore = types.model('AccountStore', {});
