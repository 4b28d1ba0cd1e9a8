import {act, waitFor} from '@testing-library/react-native';
import {seedPages} from './editor';
import {openNoteFromLibrary} from './library';
import {TEST_VIDEO} from './repositories';
import {renderApp} from './screens';

export function waitForTimeline({store}) {
  return waitFor(() => expect(store.playback.timeline.is_loaded).toBe(true));
}

// Launches the app and opens a note of TEST_VIDEO. Takes renderApp's and seedPages's options.
export async function openLectureScreen({
  services,
  windowSize,
  ...noteOptions
} = {}) {
  const app = await renderApp(services, windowSize);
  const ids = await act(async () =>
    seedPages(app, {video: TEST_VIDEO, ...noteOptions}),
  );
  await openNoteFromLibrary('Algebra', 'Week 1');
  await waitForTimeline(app);
  return {...app, ...ids, editor: app.store.workspace.editor};
}
