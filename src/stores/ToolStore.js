import {types} from 'mobx-state-tree';

export const ToolStore = types.model('ToolStore', {});
