import {render, screen} from '@testing-library/react-native';
import {App} from '../../src/screens/App';
import {createElement} from '../../test/item_factories';
import {openNoteFromLibrary} from '../../test/library';
import {
  openTestRepositories,
  seedNote,
  TEST_VIDEO,
} from '../../test/repositories';
import {pressButton, renderApp} from '../../test/screens';
import {createTestServices} from '../../test/store';

function FailingVideoPlayer() {
  throw new Error('VideoPlayer failed to render');
}

beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

it('keeps saved notes reachable after a screen fails to render', async () => {
  const services = createTestServices();
  services.views = {...services.views, VideoPlayer: FailingVideoPlayer};
  const repositories = await openTestRepositories(services);
  const {notebookId} = seedNote(repositories, {
    title: 'Lecture',
    video: TEST_VIDEO,
  });
  seedNote(repositories, {
    title: 'Summary',
    notebookId,
    items: [createElement('shape')],
  });
  const {store} = await renderApp(services);
  await pressButton(/^Algebra/);
  await pressButton(/^Lecture/);

  await pressButton('Back to Library');
  await openNoteFromLibrary('Algebra', 'Summary');

  expect(store.workspace.editor.current_page.items).toHaveLength(1);
});

it('asks for an update when a newer release wrote the database', async () => {
  const services = createTestServices();
  services.database.execSync('PRAGMA user_version = 999');

  render(<App services={services} />);

  expect(await screen.findByText(/Update Scrawlback/)).toBeOnTheScreen();
});
