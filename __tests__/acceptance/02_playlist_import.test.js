import {screen} from '@testing-library/react-native';
import {
  createVideos,
  PLAYLIST_URL,
  shareIntoApp,
  startLectureServer,
} from '../../test/courses';
import {pressButton, renderApp} from '../../test/screens';

describe('2. Playlist import', () => {
  it('creates one course with 12 videos in playlist order', async () => {
    const videos = createVideos(12).reverse();
    const {services} = await startLectureServer(videos);
    const {store} = await renderApp(services);

    await shareIntoApp(services, PLAYLIST_URL);
    await pressButton('Import');
    await pressButton('Open course');

    const titles = await screen.findAllByText(/^Lesson/);
    expect(titles.map(title => title.props.children)).toEqual(
      videos.map(video => video.title),
    );
    expect(store.courses.all_courses).toHaveLength(1);
  });
});
