import {act, screen, waitFor} from '@testing-library/react-native';
import {
  chooseMenuAction,
  renderClassroom,
  renderDevice,
} from '../../test/classroom_screens';
import {
  launchSignedInDevice,
  pollFeed,
  sendPost,
  setPickedImageCount,
  startClassroom,
  startServer,
} from '../../test/classrooms';
import {openTab, pressButton, pressControl, typeText} from '../../test/screens';

describe('10. Classrooms', () => {
  it("shows A, who created the classroom, B's post with its image at the next poll", async () => {
    const server = await startServer();
    const deviceB = await launchSignedInDevice(server, 'B');
    await renderDevice(await launchSignedInDevice(server, 'A'));
    await openTab('Classrooms');
    await pressButton('New classroom');
    await typeText('Classroom name', 'Physics');
    await pressButton('Create');
    await pressButton('Invite classmates');
    const code = (await screen.findByText(/^[A-Z2-9]{6}$/)).props.children;
    await pressControl('tab', 'Feed');
    await screen.findByText('No posts yet');

    await act(async () => {
      const classroom = await deviceB.store.classrooms.joinClassroom(code);
      await sendPost(deviceB, classroom, {text: 'My graph', imageCount: 1});
    });

    expect(await screen.findByText('My graph')).toBeOnTheScreen();
    expect(await screen.findByTestId('post-image')).toBeOnTheScreen();
  });

  it('lets B join with the code and post an image that reaches A', async () => {
    const server = await startServer();
    const deviceA = await launchSignedInDevice(server, 'A');
    const classroom = await deviceA.store.classrooms.createClassroom('Physics');
    const appB = await renderDevice(await launchSignedInDevice(server, 'B'));
    setPickedImageCount(appB, 1);

    await openTab('Classrooms');
    await pressButton('Join with a code');
    await typeText('Invite code', classroom.inviteCode);
    await pressButton('Join');
    await chooseMenuAction('Attach', 'Photos');
    await pressButton('Post');
    await screen.findByTestId('post-image');

    expect(await act(() => pollFeed(deviceA, classroom))).toMatchObject([
      {authorName: 'B', attachments: [{kind: 'image'}]},
    ]);
  });

  it("removes a post that B deletes from A's feed at the next poll", async () => {
    const {owner, member, classroom} = await startClassroom();
    const post = await sendPost(member, classroom, {text: 'Wrong answer'});
    await renderClassroom(owner);
    await screen.findByText('Wrong answer');

    await act(() => member.store.classrooms.deletePost(post));

    await waitFor(() =>
      expect(screen.queryAllByText('Wrong answer').length).toBe(0),
    );
  });
});
