import {screen, waitFor} from '@testing-library/react-native';
import {shareIntoApp, startLectureServer} from '../../test/courses';
import {getPlayerState} from '../../test/player';
import {openTab, pressButton, renderApp} from '../../test/screens';

// The text that the YouTube app shares.
const SHARED_TEXT = 'https://youtu.be/lesson00001?si=Ab12Cd34';

describe('1. Single video import', () => {
  it('creates one course with one video, which opens a blank note with the player', async () => {
    const {services} = await startLectureServer();
    const {store} = await renderApp(services);

    await shareIntoApp(services, SHARED_TEXT);
    await pressButton('Import');
    await screen.findByText('1 lecture added.');
    await pressButton('Close');
    await openTab('Courses');
    await pressButton(/^Lesson 1, 1 lecture/);

    await waitFor(() => expect(getPlayerState()?.videoId).toBe('lesson00001'));
    expect(store.courses.all_courses).toHaveLength(1);
    expect(store.workspace.editor.current_page.items).toEqual([]);
  });
});
