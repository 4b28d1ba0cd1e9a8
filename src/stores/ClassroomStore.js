import {types} from 'mobx-state-tree';

export const ClassroomStore = types.model('ClassroomStore', {});
