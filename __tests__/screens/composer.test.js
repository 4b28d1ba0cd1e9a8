import {StyleSheet} from 'react-native';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  chooseMenuAction,
  renderClassroom,
  renderDevice,
} from '../../test/classroom_screens';
import {fillDraft, getDraft, startClassroom} from '../../test/classrooms';
import {matchTitle} from '../../test/library';
import {seedNote} from '../../test/repositories';
import {chooseLongPressAction, pressButton} from '../../test/screens';

let server, member, classroom;

beforeEach(async () => {
  ({server, member, classroom} = await startClassroom());
});

async function renderEmptyFeed(device) {
  const app = await renderClassroom(device);
  await screen.findByText('No posts yet');
  return app;
}

it("lists a locked notebook's notes in the composer's picker only after authentication", async () => {
  seedNote(member.repositories);
  const app = await renderDevice(member);
  await chooseLongPressAction(matchTitle('Algebra'), 'Lock');
  await screen.unmountAsync();
  const {biometrics} = (await renderEmptyFeed(app)).services;
  await chooseMenuAction('Attach', 'Note as PDF');

  biometrics.result = 'cancelled';
  await pressButton(matchTitle('Algebra'));
  expect(screen.queryByText('Week 1')).toBeNull();

  biometrics.result = 'success';
  await pressButton(matchTitle('Algebra'));
  expect(await screen.findByText('Week 1')).toBeOnTheScreen();
});

it("hides an attached note's title once its notebook locks", async () => {
  const {noteId, notebookId} = seedNote(member.repositories);
  await getDraft(member, classroom).attachNote(noteId);
  const {store} = await renderEmptyFeed(member);
  await screen.findByText('Week 1.pdf');

  await act(() => store.lock.addLock(notebookId));

  expect(screen.queryByText('Week 1.pdf')).toBeNull();
});

describe("the composer's placeholder", () => {
  function queryPlaceholder() {
    return screen.queryByText('Write a post', {includeHiddenElements: true});
  }

  it('is text that can wrap, and the empty input takes its height', async () => {
    await renderEmptyFeed(member);

    expect(queryPlaceholder()).not.toHaveProp('numberOfLines');
    expect(screen.getByLabelText('Write a post')).toHaveStyle(
      StyleSheet.absoluteFill,
    );
  });

  it('disappears when the user types', async () => {
    await renderEmptyFeed(member);

    fireEvent.changeText(screen.getByLabelText('Write a post'), 'Hello');

    expect(queryPlaceholder()).toBeNull();
  });
});

it('shows the limit when a paste is refused', async () => {
  await renderEmptyFeed(member);
  const input = screen.getByLabelText('Write a post');

  fireEvent.changeText(input, 'a'.repeat(input.props.maxLength));

  expect(
    screen.getByText('This post is too long. Character limit: 2,000.'),
  ).toBeVisible();
});

it('offers Post again after Cancel stops a stalled upload', async () => {
  await fillDraft(member, classroom, {imageCount: 1});
  await server.failRequests({path: '/media', mode: 'timeout'});
  await renderEmptyFeed(member);
  await pressButton('Post');

  await pressButton('Cancel');

  expect(await screen.findByRole('button', {name: 'Post'})).toBeEnabled();
});
