import {types} from 'mobx-state-tree';

export const PlaybackStore = types.model('PlaybackStore', {});
