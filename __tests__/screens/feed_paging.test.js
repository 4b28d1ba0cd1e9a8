import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {PostList} from '../../src/components/classrooms/post_list';
import {renderClassroom} from '../../test/classroom_screens';
import {sendPost, startClassroom} from '../../test/classrooms';

const PAGE_SIZE = 50;

async function renderFeedOfThreePages() {
  const {owner, member, classroom} = await startClassroom();
  for (let index = 0; index <= 2 * PAGE_SIZE; index++) {
    await sendPost(owner, classroom, {text: `Post ${index}`});
  }
  return renderClassroom(member);
}

async function scrollFeedToStart() {
  fireEvent.scroll(await screen.findByTestId('feed'), {
    nativeEvent: {
      contentOffset: {x: 0, y: 0},
      contentSize: {width: 400, height: 3600},
      layoutMeasurement: {width: 400, height: 900},
    },
  });
}

function countListedPosts() {
  return screen.UNSAFE_getByType(PostList).props.feed.posts.length;
}

it('loads one older page for one scroll to the start of the feed', async () => {
  const {store} = await renderFeedOfThreePages();
  const loadOlderPosts = jest.spyOn(store.classrooms.feeds, 'loadOlderPosts');

  await scrollFeedToStart();
  await waitFor(() => expect(countListedPosts()).toBeGreaterThan(PAGE_SIZE));

  expect(loadOlderPosts).toHaveBeenCalledTimes(1);
});
