import {types} from 'mobx-state-tree';

export const CourseStore = types.model('CourseStore', {});
