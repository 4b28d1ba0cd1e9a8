import {act, screen} from '@testing-library/react-native';
import {
  PLAYLIST_URL,
  shareIntoApp,
  startLectureServer,
} from '../../test/courses';
import {openTab, pressButton, renderApp} from '../../test/screens';

describe('11. Offline import', () => {
  it('queues a link shared offline and shows the course after reconnecting', async () => {
    const {services} = await startLectureServer();
    services.network.setOnline(false);
    await renderApp(services);

    await shareIntoApp(services, PLAYLIST_URL);
    expect(
      await screen.findByText('Connect to import; the link is saved'),
    ).toBeOnTheScreen();
    await pressButton('Done');
    await openTab('Courses');
    act(() => services.network.setOnline(true));

    expect(
      await screen.findByRole('button', {name: /^Algebra, 3 lectures/}),
    ).toBeOnTheScreen();
  });
});
