import {simulateBackground} from '../../test/lifecycle';
import {seedNote} from '../../test/repositories';
import {launchTestStore, terminateStore} from '../../test/store';

let store;
let services;
let repositories;
let notebookId;
let noteId;

beforeEach(async () => {
  ({store, services, repositories} = await launchTestStore());
  ({notebookId, noteId} = seedNote(repositories));
});

describe('adding a lock', () => {
  it.each(['biometrics', 'passcode'])(
    'closes the notebook on a device with %s',
    async capability => {
      services.biometrics.capability = capability;

      await store.lock.addLock(notebookId);

      expect(store.lock.canAccess(notebookId)).toBe(false);
    },
  );

  it('is refused with an explanation on a device with no passcode', async () => {
    services.biometrics.capability = 'none';

    await store.lock.addLock(notebookId);

    expect(store.lock.isLocked(notebookId)).toBe(false);
    expect(store.feedback.dialogs).toMatchObject([
      {title: 'Set a device passcode'},
    ]);
  });
});

describe('a closed notebook', () => {
  beforeEach(() => store.lock.addLock(notebookId));

  it('lists no notes', () => {
    expect(store.library.listNotes(notebookId)).toEqual([]);
  });

  it.each(['cancelled', 'failed'])(
    'stays closed after a %s prompt',
    async result => {
      services.biometrics.result = result;

      await store.lock.requestAccess(notebookId);

      expect(store.lock.canAccess(notebookId)).toBe(false);
    },
  );

  it('stays closed and asks for a passcode once the device has none', async () => {
    services.biometrics.capability = 'none';

    await store.lock.requestAccess(notebookId);

    expect(store.lock.canAccess(notebookId)).toBe(false);
    expect(store.feedback.dialogs).toMatchObject([
      {title: 'Set a device passcode'},
    ]);
  });

  it('stays closed when another notebook is opened', async () => {
    const otherId = seedNote(repositories).notebookId;
    await store.lock.addLock(otherId);

    await store.lock.requestAccess(otherId);

    expect(store.lock.canAccess(notebookId)).toBe(false);
  });

  it('shows one prompt for concurrent requests', async () => {
    await Promise.all([notebookId, notebookId].map(store.lock.requestAccess));

    expect(services.biometrics.promptCount).toBe(1);
  });

  it('enables the privacy screen from opening until the relock', async () => {
    const setEnabled = jest.spyOn(services.privacyScreen, 'setEnabled');

    await store.lock.requestAccess(notebookId);
    simulateBackground(services, 60000);

    expect(setEnabled.mock.calls).toEqual([[true], [false]]);
  });
});

describe('an open locked notebook', () => {
  beforeEach(async () => {
    await store.lock.addLock(notebookId);
    await store.lock.requestAccess(notebookId);
  });

  it('stays open after 59 s in the background', () => {
    simulateBackground(services, 59000);

    expect(store.lock.canAccess(notebookId)).toBe(true);
  });

  it('stays open after two separate 40 s periods in the background', () => {
    simulateBackground(services, 40000);
    simulateBackground(services, 40000);

    expect(store.lock.canAccess(notebookId)).toBe(true);
  });

  it('stays open while a system prompt makes the app inactive', () => {
    services.lifecycle.setState('inactive');
    services.clock.advanceTime(120000);
    services.lifecycle.setState('active');

    expect(store.lock.canAccess(notebookId)).toBe(true);
  });

  it.each([
    ['60 s', 60000, 0],
    ['60 s with the clock set back by 50 s', 60000, -50000],
    ['5 s with the clock set back by an hour', 5000, -3600000],
    ['60 s that only the wall clock counted', 0, 60000],
  ])(
    'relocks after a background period of %s',
    (_title, durationMs, wallShiftMs) => {
      simulateBackground(services, durationMs, wallShiftMs);

      expect(store.lock.canAccess(notebookId)).toBe(false);
    },
  );

  it('is closed after a restart', async () => {
    terminateStore(store);

    const restartedApp = await launchTestStore(services);

    expect(restartedApp.store.lock.canAccess(notebookId)).toBe(false);
  });

  describe.each([
    ['success', true],
    ['cancelled', false],
  ])('when the next prompt ends in %s', (result, isApplied) => {
    const outcome = isApplied ? 'applies' : 'refuses';

    beforeEach(() => {
      services.biometrics.result = result;
    });

    it(`${outcome} removing the lock`, async () => {
      await store.lock.removeLock(notebookId);

      expect(store.lock.isLocked(notebookId)).toBe(!isApplied);
    });

    it(`${outcome} deleting the notebook`, async () => {
      await store.library.deleteNotebook(notebookId);

      expect(store.library.notebooks).toHaveLength(isApplied ? 0 : 1);
    });

    it(`${outcome} moving a note out`, async () => {
      const targetId = store.library.createNotebook({title: 'Public'});

      await store.library.moveNote(noteId, targetId);

      expect(store.library.getNote(noteId).notebook_id).toBe(
        isApplied ? targetId : notebookId,
      );
    });
  });
});
