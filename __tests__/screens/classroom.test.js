import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildVideoUrl} from '@scrawlback/common/lecture_link.js';
import {createReportsQuery} from '../../src/api/classroom_queries';
import {getFeedKey} from '../../src/api/FeedCache';
import {
  chooseMenuAction,
  renderClassroom,
  renderDevice,
} from '../../test/classroom_screens';
import {
  getDraft,
  pollPostTexts,
  sendPost,
  startClassroom,
} from '../../test/classrooms';
import {createVideo} from '../../test/courses';
import {openNoteFromLibrary} from '../../test/library';
import {createChip} from '../../test/playback';
import {getPlayerState} from '../../test/player';
import {seedNote, TEST_VIDEO} from '../../test/repositories';
import {
  chooseLongPressAction,
  openTab,
  pressButton,
  pressControl,
  TABLET_SIZE,
  waitForSheetsToClose,
} from '../../test/screens';

let server, owner, member, classroom, post;

beforeEach(async () => {
  ({server, owner, member, classroom} = await startClassroom());
  post = await sendPost(owner, classroom, {text: 'Welcome'});
});

async function renderFeed(device) {
  const app = await renderClassroom(device);
  await screen.findByText('Welcome');
  return app;
}

async function listPostActions() {
  await pressButton('Actions for the post by A');
  return screen
    .getAllByRole('menuitem')
    .map(item => item.props.accessibilityLabel);
}

describe('polling', () => {
  it.each([
    ['another tab is open', () => openTab('Settings')],
    ['the members are shown', () => pressControl('tab', 'Members')],
    [
      'the app is in the background',
      ({lifecycle}) => act(async () => lifecycle.setState('background')),
    ],
  ])('runs every 3 s until %s', async (_, hideFeed) => {
    const {store, services} = await renderFeed(member);
    const query = store.classrooms.query_client
      .getQueryCache()
      .find({queryKey: getFeedKey(classroom.id)});
    expect(query.observers[0].options).toMatchObject({
      enabled: true,
      refetchInterval: 3000,
    });

    await hideFeed(services);

    expect(query.isActive()).toBe(false);
  });
});

describe('without the server', () => {
  it.each([
    [/^You’re offline/, () => member.services.network.setOnline(false)],
    [/^Can’t reach the server/, () => server.failRequests({status: 503})],
  ])(
    'shows the persisted posts read-only, with the banner %s',
    async (bannerText, causeOutage) => {
      const app = await renderFeed(member);
      await screen.unmountAsync();
      getDraft(app, classroom).setText('Unsent');
      await causeOutage();

      await renderFeed(app);

      expect(await screen.findByText(bannerText)).toBeVisible();
      expect(screen.getByRole('button', {name: 'Post'})).toBeDisabled();
      expect(await listPostActions()).toEqual(['Copy']);
    },
  );
});

describe('permissions', () => {
  it("offers a member no Delete on another person's post", async () => {
    await renderFeed(member);

    expect(await listPostActions()).toEqual(['Copy', 'Report', 'Block']);
  });

  it('hides an action that gets a 403, and shows a message', async () => {
    await server.failRequests({
      method: 'DELETE',
      status: 403,
      code: 'forbidden',
    });
    await renderFeed(owner);

    await chooseMenuAction('Actions for the post by A', 'Delete');
    await pressButton('Delete');

    await screen.findByText('You don’t have permission to do that.');
    expect(await listPostActions()).toEqual(['Copy']);
  });

  it('returns a removed member to the list, with the reason', async () => {
    const {store} = await renderFeed(member);

    await act(() =>
      owner.store.classrooms.removeMember(classroom.id, store.account.uid),
    );

    await screen.findByText('You’re no longer a member of this classroom.');
    expect(await screen.findByText('Learn together')).toBeVisible();
  });

  it("marks the owner's Members tab when a post is reported", async () => {
    await member.store.classrooms.reportPost(post);

    await renderFeed(owner);

    expect(
      await screen.findByRole('tab', {
        name: 'Members',
        value: {text: 'Reported posts'},
      }),
    ).toBeVisible();
  });

  it('requests no reports for a member', async () => {
    const {store} = await renderFeed(member);

    const {api, query_client} = store.classrooms;
    const {queryKey} = createReportsQuery(api, classroom.id);
    expect(query_client.getQueryCache().find({queryKey}).isActive()).toBe(
      false,
    );
  });

  it('lets the owner delete a reported post', async () => {
    await member.store.classrooms.reportPost(post);
    await renderFeed(owner);

    await pressControl('tab', 'Members');
    await screen.findByText('1 report');
    await pressButton('Delete');
    await pressButton('Delete');

    await waitFor(() =>
      expect(screen.queryAllByText('1 report').length).toBe(0),
    );
    expect(await act(() => pollPostTexts(member, classroom))).toEqual([]);
  });
});

it("shows an author's new display name when the user returns to the feed", async () => {
  const {store} = await renderFeed(member);
  await waitFor(() =>
    expect(store.classrooms.query_client.isFetching()).toBe(0),
  );
  await openTab('Settings');
  await act(() => owner.store.account.setDisplayName('New name'));

  await openTab('Classrooms');

  expect(await screen.findByText('New name')).toBeOnTheScreen();
});

it('raises toasts above the composer only while the feed is visible', async () => {
  await renderFeed(member);
  fireEvent(screen.getByTestId('feed-footer'), 'layout', {
    nativeEvent: {layout: {height: 65}},
  });
  expect(screen.getByTestId('toast-area')).toHaveStyle({marginBottom: 65});

  await openTab('Settings');

  expect(screen.getByTestId('toast-area')).toHaveStyle({marginBottom: 0});
});

describe('lecture links', () => {
  it('imports a linked lecture and opens it at its time', async () => {
    const video = createVideo(1);
    await server.setVideo(video);
    await sendPost(owner, classroom, {
      text: buildVideoUrl(video.providerVideoId, 125),
    });
    await renderFeed(member);

    await pressButton('Lecture, Play from 2:05');
    await pressButton('Import');
    await pressButton('Take notes');

    await waitFor(() =>
      expect(getPlayerState()?.videoId).toBe(video.providerVideoId),
    );
    await waitFor(() =>
      expect(getPlayerState().seconds).toBeGreaterThanOrEqual(125),
    );
  });

  it('posts the moment of a chip with "Ask in classroom"', async () => {
    seedNote(member.repositories, {
      video: TEST_VIDEO,
      items: [createChip({seconds: 125, label: 'Why?'})],
    });
    const app = await renderDevice(member, TABLET_SIZE);
    await openNoteFromLibrary('Algebra', 'Week 1');

    await chooseLongPressAction('2:05, Why?', 'Ask in classroom');
    await pressButton('Post');

    await screen.findByText('Posted in Physics.');
    await waitForSheetsToClose(app);
    expect(await act(() => pollPostTexts(owner, classroom))).toContain(
      `${buildVideoUrl(TEST_VIDEO.provider_video_id, 125)}\nWhy?`,
    );
  });
});
