import {types} from 'mobx-state-tree';

export const LibraryStore = types.model('LibraryStore', {});
