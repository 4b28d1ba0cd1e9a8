import {loadSampleLibrary} from '../../../dev/sample_library';
import {launchTestStore} from '../../../test/store';

const TABLE_NAMES = [
  'folders',
  'notebooks',
  'notes',
  'pages',
  'strokes',
  'elements',
  'courses',
  'videos',
];

async function launchWithSampleLibrary() {
  const app = await launchTestStore();
  loadSampleLibrary({...app.services, repositories: app.repositories});
  app.store.notifyDataChanged();
  return app;
}

function countRows({database}) {
  return TABLE_NAMES.map(
    name =>
      database.getFirstSync(`SELECT count(*) AS row_count FROM ${name}`, [])
        .row_count,
  );
}

it('duplicates nothing when it is loaded twice', async () => {
  const {services, repositories} = await launchWithSampleLibrary();
  const rowCounts = countRows(services);

  loadSampleLibrary({...services, repositories});

  expect(countRows(services)).toEqual(rowCounts);
});

it('offers a lecture to continue whose ink and chips lead into the video', async () => {
  const {playback, workspace} = (await launchWithSampleLibrary()).store;

  workspace.openNote({noteId: playback.progress.last_lecture.note_id});
  await playback.timeline.refreshTimeline();

  expect(playback.timeline.chips).toHaveLength(5);
  expect(playback.timeline.writing_intervals.length).toBeGreaterThan(5);
});
