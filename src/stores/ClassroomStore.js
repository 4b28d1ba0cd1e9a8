import {
  classroomNameSchema,
  inviteCodeSchema,
} from '@scrawlback/common/input_rules.js';
import {
  createBlockedUsersQuery,
  createClassroomsQuery,
  createMembersQuery,
  createReportsQuery,
} from '../api/classroom_queries';
import {parseInput} from '../utils/input_parsing';
import {ClassroomData} from './classrooms/ClassroomData';
import {readData} from './repository_access';

export const ClassroomStore = ClassroomData.named('ClassroomStore')
  // Toasts appear above the visible feed's composer. 0 while no feed is visible.
  .volatile(() => ({composer_height: 0}))
  .views(self => ({
    // actionName is the name of an action below.
    isActionAllowed(actionName, targetId) {
      return !self.forbidden_action_keys.includes(`${actionName}:${targetId}`);
    },
    // Undefined for a lecture that was never imported on this device.
    getLectureTitle(videoId) {
      return readData(self, ({videos}) => videos.getVideo(videoId))?.title;
    },
  }))
  .actions(self => {
    async function runRestrictedAction(
      {actionName, classroomId, targetId = classroomId},
      sendRequest,
    ) {
      try {
        return await self.runMemberRequest(classroomId, sendRequest);
      } catch (error) {
        if (error.status === 403 && error.code !== 'not_a_member') {
          self.forbidAction(actionName, targetId);
        }
        throw error;
      }
    }

    function runPostAction(actionName, {id, classroomId}, sendRequest) {
      return runRestrictedAction(
        {actionName, classroomId, targetId: id},
        sendRequest,
      );
    }

    // The list loads first: if it failed after sendRequest, a retry would create a second classroom.
    async function addClassroom(sendRequest) {
      if (!self.getCachedClassrooms()) {
        await self.fetchClassrooms();
      }
      const classroom = await sendRequest();
      self.updateList(createClassroomsQuery(self.api), classrooms => [
        classroom,
        ...classrooms.filter(other => other.id !== classroom.id),
      ]);
      return classroom;
    }

    function removeReport({id, classroomId}) {
      self.updateList(createReportsQuery(self.api, classroomId), reports =>
        reports.filter(report => report.post.id !== id),
      );
    }

    return {
      setComposerHeight(height) {
        self.composer_height = height;
      },
      forbidAction(actionName, targetId) {
        self.forbidden_action_keys.push(`${actionName}:${targetId}`);
      },

      fetchClassrooms() {
        return self.query_client.fetchQuery(createClassroomsQuery(self.api));
      },
      async createClassroom(nameText) {
        const name = parseInput(classroomNameSchema, nameText);
        return addClassroom(() => self.api.createClassroom(name));
      },
      async joinClassroom(codeText) {
        const code = parseInput(inviteCodeSchema, codeText);
        return addClassroom(() => self.api.joinClassroom(code));
      },
      async leaveClassroom(classroomId) {
        await runRestrictedAction(
          {actionName: 'leaveClassroom', classroomId},
          () => self.api.leaveClassroom(classroomId),
        );
        self.dropClassroom(classroomId);
      },
      async deleteClassroom(classroomId) {
        await runRestrictedAction(
          {actionName: 'deleteClassroom', classroomId},
          () => self.api.deleteClassroom(classroomId),
        );
        self.dropClassroom(classroomId);
      },
      async regenerateInviteCode(classroomId) {
        const classroom = await runRestrictedAction(
          {actionName: 'regenerateInviteCode', classroomId},
          () => self.api.regenerateInviteCode(classroomId),
        );
        self.updateList(createClassroomsQuery(self.api), classrooms =>
          classrooms.map(other =>
            other.id === classroomId ? classroom : other,
          ),
        );
      },
      async removeMember(classroomId, uid) {
        await runRestrictedAction(
          {actionName: 'removeMember', classroomId},
          () => self.api.removeMember(classroomId, uid),
        );
        self.updateList(createMembersQuery(self.api, classroomId), members =>
          members.filter(member => member.uid !== uid),
        );
      },

      async deletePost(post) {
        await runPostAction('deletePost', post, () =>
          self.api.deletePost(post.id),
        );
        self.feeds.removePost(post);
        removeReport(post);
      },
      reportPost(post) {
        return runPostAction('reportPost', post, () =>
          self.api.reportPost(post.id),
        );
      },
      async dismissReports(post) {
        await runPostAction('dismissReports', post, () =>
          self.api.dismissReports(post.id),
        );
        removeReport(post);
      },
      async blockAuthor(post) {
        await runPostAction('blockAuthor', post, () =>
          self.api.blockUser(post.authorUid),
        );
        await self.feeds.removeAuthorPosts(post.authorUid);
      },
      async unblockUser(uid) {
        await self.api.unblockUser(uid);
        self.feeds.expireFeeds();
        self.updateList(createBlockedUsersQuery(self.api), users =>
          users.filter(user => user.uid !== uid),
        );
      },
    };
  });
