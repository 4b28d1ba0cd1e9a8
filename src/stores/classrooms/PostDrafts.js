import {detach, getEnv, types} from 'mobx-state-tree';
import {getDraftDirectory} from './draft_files';
import {PostDraft} from './PostDraft';

// One draft for each classroom of the account owner_uid.
export const PostDrafts = types
  .model('PostDrafts', {
    owner_uid: types.maybeNull(types.string),
    drafts_by_classroom_id: types.map(PostDraft),
  })
  .views(self => ({
    getDraft(classroomId) {
      return self.drafts_by_classroom_id.get(classroomId);
    },
  }))
  .actions(self => {
    const {crypto, files} = getEnv(self);

    // Detached rather than destroyed, because its composer and its tasks end a moment later.
    function discardDraft(draft) {
      draft.cancelTask();
      detach(draft);
      return files
        .deletePath(getDraftDirectory(draft.classroom_id))
        .catch(console.error);
    }

    function discardDrafts(isObsolete) {
      const drafts = [...self.drafts_by_classroom_id.values()];
      return Promise.all(drafts.filter(isObsolete).map(discardDraft));
    }

    return {
      addDraft(snapshot) {
        self.drafts_by_classroom_id.put(snapshot);
      },
      setOwner(uid) {
        self.owner_uid = uid;
        return discardDrafts(draft => draft.author_uid !== uid);
      },
      setClassrooms(classroomIds) {
        for (const classroomId of classroomIds) {
          if (!self.getDraft(classroomId)) {
            self.addDraft({
              classroom_id: classroomId,
              author_uid: self.owner_uid,
              nonce: crypto.createUuid(),
            });
          }
        }
        return discardDrafts(
          draft => !classroomIds.includes(draft.classroom_id),
        );
      },
    };
  });
