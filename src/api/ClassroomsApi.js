export class ClassroomsApi {
  constructor(session) {
    this.session = session;
  }

  async fetchClassrooms() {
    return (await this.session.sendRequest('GET', '/classrooms')).classrooms;
  }

  createClassroom(name) {
    return this.session.sendRequest('POST', '/classrooms', {body: {name}});
  }

  joinClassroom(code) {
    return this.session.sendRequest('POST', '/classrooms/join', {body: {code}});
  }

  leaveClassroom(classroomId) {
    return this.session.sendRequest('POST', `/classrooms/${classroomId}/leave`);
  }

  deleteClassroom(classroomId) {
    return this.session.sendRequest('DELETE', `/classrooms/${classroomId}`);
  }

  regenerateInviteCode(classroomId) {
    return this.session.sendRequest(
      'POST',
      `/classrooms/${classroomId}/invite/regenerate`,
    );
  }

  async fetchMembers(classroomId) {
    const path = `/classrooms/${classroomId}/members`;
    return (await this.session.sendRequest('GET', path)).members;
  }

  removeMember(classroomId, uid) {
    return this.session.sendRequest(
      'DELETE',
      `/classrooms/${classroomId}/members/${uid}`,
    );
  }

  // query is {after} for changes, {before} for an older page, or absent for the latest page.
  fetchPosts(classroomId, query) {
    return this.session.sendRequest('GET', `/classrooms/${classroomId}/posts`, {
      query,
    });
  }

  createPost(classroomId, body, idempotencyKey) {
    return this.session.sendRequest(
      'POST',
      `/classrooms/${classroomId}/posts`,
      {body, headers: {'Idempotency-Key': idempotencyKey}},
    );
  }

  // A post that is already gone counts as deleted.
  async deletePost(postId) {
    try {
      await this.session.sendRequest('DELETE', `/posts/${postId}`);
    } catch (error) {
      if (error.code !== 'not_found') {
        throw error;
      }
    }
  }

  reportPost(postId) {
    return this.session.sendRequest('POST', `/posts/${postId}/report`);
  }

  async fetchReports(classroomId) {
    const path = `/classrooms/${classroomId}/reports`;
    return (await this.session.sendRequest('GET', path)).reports;
  }

  dismissReports(postId) {
    return this.session.sendRequest('DELETE', `/posts/${postId}/reports`);
  }

  async fetchBlockedUsers() {
    return (await this.session.sendRequest('GET', '/blocks')).users;
  }

  blockUser(uid) {
    return this.session.sendRequest('PUT', `/blocks/${uid}`);
  }

  unblockUser(uid) {
    return this.session.sendRequest('DELETE', `/blocks/${uid}`);
  }
}
