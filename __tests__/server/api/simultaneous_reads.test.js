import {randomUUID} from 'node:crypto';
import {describeApi} from '../../../test/server/api_suite.js';

// On PostgreSQL, the repository calls of one event loop iteration share a query.
describeApi('simultaneous reads', api => {
  let owner, member, classroom, otherClassroom;

  beforeEach(async () => {
    ({owner, member, classroom} = await api.createClassroomWithMember());
    otherClassroom = await owner.createClassroom();
  });

  function findViewer({accessToken}, {id}) {
    const {repositories, tokenService} = api.services;
    const {sessionId} = tokenService.verifyAccessToken(accessToken);
    return repositories.sessions.findViewer(sessionId, id);
  }

  async function listTexts({uid}, {id}, overrides) {
    const posts = await api.services.repositories.posts.listPosts({
      classroomId: id,
      viewerId: uid,
      minVersion: 1,
      maxVersion: 9,
      limit: 9,
      ...overrides,
    });
    return posts.map(post => post.text);
  }

  it('give each caller its own role', async () => {
    const viewers = await Promise.all([
      api.services.repositories.sessions.findViewer(randomUUID(), classroom.id),
      findViewer(member, otherClassroom),
      findViewer(owner, classroom),
      findViewer(member, classroom),
    ]);

    expect(viewers).toMatchObject([
      null,
      {account_id: member.uid, role: null},
      {account_id: owner.uid, role: 'owner'},
      {account_id: member.uid, role: 'member'},
    ]);
  });

  it('give each caller the posts of its own classroom, range and blocks', async () => {
    await owner.createPost(classroom, {text: 'First'});
    await member.createPost(classroom, {text: 'Second'});
    await owner.createPost(otherClassroom, {text: 'Other'});
    await member.fetchBody(`PUT /blocks/${owner.uid}`);

    const texts = await Promise.all([
      listTexts(owner, classroom),
      listTexts(owner, classroom, {maxVersion: 1}),
      listTexts(member, classroom),
      listTexts(owner, otherClassroom),
    ]);

    expect(texts).toEqual([
      ['First', 'Second'],
      ['First'],
      ['Second'],
      ['Other'],
    ]);
  });

  it('answer more callers than one query takes', async () => {
    const users = Array.from({length: 250}, (_, index) =>
      index % 3 === 0 ? owner : member,
    );

    const viewers = await Promise.all(
      users.map(user => findViewer(user, classroom)),
    );

    expect(viewers.map(viewer => viewer.account_id)).toEqual(
      users.map(user => user.uid),
    );
  });
});
