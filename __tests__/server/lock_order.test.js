import {signUpUser, TEST_PASSWORD} from '../../test/server/api_client.js';
import {describeWithPostgres} from '../../test/server/api_suite.js';
import {prepareDeployment} from '../../test/server/deployment.js';

describeWithPostgres("deleting a member's account", () => {
  const deployment = prepareDeployment();
  let owner, member, classroom;

  beforeEach(async () => {
    const {baseUrl} = await deployment.startServer();
    owner = await signUpUser(baseUrl);
    member = await signUpUser(baseUrl);
    classroom = await owner.createClassroom();
    await member.joinClassroom(classroom);
    await member.createPost(classroom);
  });

  // Starts the deletion while the request waits for the classroom's lock. Returns both statuses.
  async function sendDuringDeletion(user, route, body) {
    const {database} = deployment;
    const releaseLock = await database.lockClassrooms();
    const requestPromise = user.sendRequest(route, body);
    await database.waitForBlockedQueries(1);
    const deletionPromise = member.sendRequest('DELETE /account', {
      password: TEST_PASSWORD,
    });
    await database.waitForBlockedQueries(2);
    await releaseLock();
    const responses = await Promise.all([requestPromise, deletionPromise]);
    return responses.map(response => response.status);
  }

  it("does not deadlock with the member's post", async () => {
    const statuses = await sendDuringDeletion(
      member,
      `POST /classrooms/${classroom.id}/posts`,
      {text: 'Hello'},
    );

    expect(statuses).toEqual([201, 204]);
  });

  it("does not deadlock with the member's removal", async () => {
    const statuses = await sendDuringDeletion(
      owner,
      `DELETE /classrooms/${classroom.id}/members/${member.uid}`,
    );

    expect(statuses).toEqual([204, 204]);
  });

  it('does not deadlock with the member rejoining', async () => {
    await member.fetchBody(`POST /classrooms/${classroom.id}/leave`);

    const statuses = await sendDuringDeletion(member, 'POST /classrooms/join', {
      code: classroom.inviteCode,
    });

    expect(statuses).toEqual([200, 204]);
  });
});
