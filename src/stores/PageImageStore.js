import {types} from 'mobx-state-tree';

export const PageImageStore = types.model('PageImageStore', {});
