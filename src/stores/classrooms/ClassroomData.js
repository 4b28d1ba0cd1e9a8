import {addDisposer, getEnv, getRoot, types} from 'mobx-state-tree';
import {
  createClassroomsQuery,
  createQueryClient,
  getQueryClassroomId,
} from '../../api/classroom_queries';
import {ClassroomsApi} from '../../api/ClassroomsApi';
import {FeedCache} from '../../api/FeedCache';
import {
  deletePersistedQueries,
  persistQueries,
  restoreQueries,
} from '../../api/query_persistence';
import {persistStore} from '../persistence';
import {persistDrafts, restoreDrafts} from './draft_persistence';
import {MEDIA_DIRECTORY, MediaCache} from './MediaCache';
import {MediaUsage} from './MediaUsage';
import {PostDrafts} from './PostDrafts';

const LOST_ACCESS_CODES = ['not_a_member', 'classroom_not_found'];

// Stores and deletes the local data of an account's classrooms: queries, media and drafts.
export const ClassroomData = types
  .model('ClassroomData', {
    drafts: types.optional(PostDrafts, {}),
    media_usage: types.optional(MediaUsage, {}),
    // `<action name>:<target id>` of each action that the server refused with a 403.
    forbidden_action_keys: types.array(types.string),
  })
  .volatile(() => ({
    query_client: null,
    api: null,
    feeds: null,
    media: null,
  }))
  .views(self => ({
    getCachedClassrooms() {
      return self.query_client.getQueryData(
        createClassroomsQuery(self.api).queryKey,
      );
    },
  }))
  .actions(self => {
    const {files, keyValueStorage: storage} = getEnv(self);
    let stopPersisting = null;

    // The classroom list decides which classrooms may have data on the device.
    function retainClassrooms(classrooms) {
      const classroomIds = classrooms.map(classroom => classroom.id);
      self.query_client.removeQueries({
        predicate(query) {
          const classroomId = getQueryClassroomId(query);
          return (
            classroomId !== undefined && !classroomIds.includes(classroomId)
          );
        },
      });
      self.drafts.setClassrooms(classroomIds);
      self.media.retainClassrooms(classroomIds).catch(console.error);
    }

    function handleQueryEvent({action, query}) {
      if (action?.type !== 'success') {
        return;
      }
      const [kind, classroomId] = query.queryKey;
      if (kind === 'classrooms') {
        retainClassrooms(query.state.data);
      }
      // A manual update, such as restoring the persisted list, can hold older names than the feed.
      if (kind === 'members' && !action.manual) {
        self.feeds.updateAuthorNames(classroomId, query.state.data);
      }
    }

    return {
      async initializeStore() {
        const queryClient = createQueryClient((error, query) =>
          self.handleRequestError(getQueryClassroomId(query), error),
        );
        self.query_client = queryClient;
        addDisposer(
          self,
          queryClient.getQueryCache().subscribe(handleQueryEvent),
        );
        addDisposer(self, () => {
          stopPersisting?.();
          queryClient.clear();
        });
        await Promise.all([
          restoreDrafts(self.drafts).catch(console.error),
          persistStore(self.media_usage, 'classroom_media_usage'),
        ]);
        persistDrafts(self.drafts);

        const {session} = getRoot(self).account;
        if (session) {
          self.attachSession(session);
          await restoreQueries({queryClient, storage, uid: session.uid}).catch(
            console.error,
          );
          self.startPersisting(session.uid);
        } else {
          // An interrupted sign-out or a system restore can leave data without a session.
          self.deleteLocalData({keepsDrafts: true}).catch(console.error);
        }
      },

      handleSignIn(session) {
        self.attachSession(session);
        self.startPersisting(session.uid);
      },
      attachSession(session) {
        self.api = new ClassroomsApi(session);
        self.media = new MediaCache({files, session, usage: self.media_usage});
        self.feeds = new FeedCache({
          queryClient: self.query_client,
          api: self.api,
          onPostDeleted: (classroomId, postId) =>
            self.media
              .deletePostMedia(classroomId, postId)
              .catch(console.error),
        });
        self.query_client.clear();
        self.drafts.setOwner(session.uid);
      },
      startPersisting(uid) {
        stopPersisting = persistQueries({
          queryClient: self.query_client,
          storage,
          uid,
        });
      },
      deleteLocalData({keepsDrafts}) {
        stopPersisting?.();
        self.query_client.clear();
        self.forbidden_action_keys.clear();
        self.media_usage.recordDeletion(MEDIA_DIRECTORY);
        return Promise.all([
          deletePersistedQueries(storage),
          files.deletePath(MEDIA_DIRECTORY),
          keepsDrafts ? null : self.drafts.setOwner(null),
        ]);
      },

      // Applies updateItems to a cached list. A pending fetch predates the change, so it is cancelled.
      updateList({queryKey}, updateItems) {
        self.query_client.cancelQueries({queryKey});
        self.query_client.setQueryData(
          queryKey,
          items => items && updateItems(items),
        );
        self.query_client.invalidateQueries({queryKey});
      },
      dropClassroom(classroomId) {
        self.updateList(createClassroomsQuery(self.api), classrooms =>
          classrooms.filter(classroom => classroom.id !== classroomId),
        );
      },
      handleRequestError(classroomId, error) {
        if (LOST_ACCESS_CODES.includes(error.code)) {
          self.dropClassroom(classroomId);
          getRoot(self).feedback.showError(error);
        }
      },
      async runMemberRequest(classroomId, sendRequest) {
        try {
          return await sendRequest();
        } catch (error) {
          // Only a response can report lost access.
          if (error.status) {
            self.handleRequestError(classroomId, error);
          }
          throw error;
        }
      },
    };
  });
