import {types} from 'mobx-state-tree';

export const ElementStore = types.model('ElementStore', {});
