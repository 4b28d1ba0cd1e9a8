import {types} from 'mobx-state-tree';

export const WorkspaceStore = types.model('WorkspaceStore', {});
