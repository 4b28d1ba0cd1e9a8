import {setImmediate as waitForPendingPromises} from 'node:timers/promises';
import {getEnv} from 'mobx-state-tree';
import {
  addLine,
  createZigzagPoints,
  failFileWrites,
  fillDatabase,
  restartTestEditor,
  seedPages,
} from '../../test/editor';
import {createStroke} from '../../test/item_factories';
import {createFakeLayoutDirection} from '../../test/layout_direction';
import {createTestServices, launchTestStore} from '../../test/store';

async function launchWithOpenNote(deviceLanguageTag = 'en-US') {
  const app = await launchTestStore(
    createTestServices({
      layoutDirection: createFakeLayoutDirection(),
      locale: {getLanguageTags: () => [deviceLanguageTag]},
    }),
  );
  const {noteId} = seedPages(app);
  return {...app, noteId, editor: app.store.workspace.openNote({noteId})};
}

function chooseLanguage({store}, language) {
  store.settings.updateSettings({language});
  return waitForPendingPromises();
}

function listReloads({services}) {
  return services.layoutDirection.applyDirection.mock.calls.map(([isRtl]) =>
    isRtl ? 'rtl' : 'ltr',
  );
}

function addStrokeToFullDatabase({services, editor}) {
  fillDatabase(services);
  editor.addStroke(editor.current_page.id, createStroke(createZigzagPoints()));
}

describe('switching between English and Arabic', () => {
  it('reloads once in each direction', async () => {
    let app = await launchWithOpenNote();

    for (const language of ['ar', 'en']) {
      await chooseLanguage(app, language);
      app = await restartTestEditor(app);
    }

    expect(listReloads(app)).toEqual(['rtl', 'ltr']);
  });

  it('keeps a stroke made just before', async () => {
    const app = await launchWithOpenNote();
    addLine(app.editor);

    await chooseLanguage(app, 'ar');

    const {editor} = await restartTestEditor(app);
    expect(editor.current_page.items).toHaveLength(1);
  });

  it('keeps a stroke whose save is still being retried', async () => {
    const app = await launchWithOpenNote();
    addStrokeToFullDatabase(app);

    await chooseLanguage(app, 'ar');

    const {editor} = await restartTestEditor(app);
    expect(editor.current_page.items).toHaveLength(1);
  });

  it('does not reload while a stroke is only in memory', async () => {
    const app = await launchWithOpenNote();
    failFileWrites(app.services);
    addStrokeToFullDatabase(app);

    await chooseLanguage(app, 'ar');

    expect(listReloads(app)).toEqual([]);
  });

  it('does not reload again on a device that ignores the direction', async () => {
    const app = await launchWithOpenNote();
    app.services.layoutDirection.applyDirection.mockResolvedValue();
    await chooseLanguage(app, 'ar');

    await restartTestEditor(app);

    expect(listReloads(app)).toEqual(['rtl']);
  });
});

it('switches between two left-to-right languages without a reload', async () => {
  const app = await launchWithOpenNote();

  await chooseLanguage(app, 'de');

  expect(getEnv(app.store).i18n.t('common.cancel')).toBe('Abbrechen');
  expect(listReloads(app)).toEqual([]);
});

it('loads only the active language', async () => {
  const {store} = await launchWithOpenNote('zh-TW');

  expect(Object.keys(getEnv(store).i18n.store.data)).toEqual(['zh-Hant']);
});
