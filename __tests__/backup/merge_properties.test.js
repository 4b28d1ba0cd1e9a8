import fc from 'fast-check';
import {backUpToCloud} from '../../src/backup/cloud_backup';
import {restoreFromCloud} from '../../src/backup/cloud_restore';
import {
  createDevice,
  dumpTables,
  exchangeBackups,
  listVisibleNotes,
} from '../../test/backup_devices';
import {
  DEVICE_ACTIONS,
  listUnlockedStrokeIds,
  listVisibleStrokeIds,
  NOTE_ACTIONS,
  restoreFromDevice,
  runSteps,
} from '../../test/backup_scenarios';
import {runCleanupTasks} from '../../test/cleanup';

const SEED = 20270108;

function createStepsArbitrary(actionName, maxLength) {
  return fc.array(
    fc.record({
      deviceIndex: fc.nat(2),
      actionName,
      choice: fc.nat(119),
      yieldIndex: fc.oneof(
        {weight: 3, arbitrary: fc.constant(null)},
        fc.nat(40),
      ),
    }),
    {maxLength, size: 'max'},
  );
}

const ANY_STEPS = createStepsArbitrary(
  fc.oneof(
    {weight: 5, arbitrary: fc.constant('write')},
    {weight: 4, arbitrary: fc.constantFrom(...Object.keys(NOTE_ACTIONS))},
    {weight: 3, arbitrary: fc.constant('restoreFromOneDevice')},
    {weight: 3, arbitrary: fc.constantFrom(...Object.keys(DEVICE_ACTIONS))},
  ),
  40,
);

// deviceIndexes maps the name of an action to the only device that does it.
function createFieldStepsArbitrary(deviceIndexes) {
  const actionName = fc.constantFrom(
    'write',
    'rename',
    'moveToNewNotebook',
    'renameNotebook',
    'moveNotebook',
    'restoreFromOneDevice',
  );
  return createStepsArbitrary(actionName, 20).map(steps =>
    steps.map(step => ({
      ...step,
      deviceIndex: deviceIndexes[step.actionName] ?? step.deviceIndex,
    })),
  );
}

function assertProperty(stepsArbitrary, numRuns, checkOutcome) {
  return fc.assert(
    fc
      .asyncProperty(stepsArbitrary, async steps =>
        checkOutcome(await runSteps(steps)),
      )
      .afterEach(runCleanupTasks),
    {seed: SEED, numRuns},
  );
}

describe('three devices that edit, delete, back up and restore in any order', () => {
  it('lose no stroke', () =>
    assertProperty(ANY_STEPS, 60, async ({devices, expectedIds}) => {
      await exchangeBackups(...devices);

      for (const device of devices) {
        expect(listVisibleStrokeIds(device)).toEqual(
          expect.arrayContaining([...expectedIds]),
        );
      }
    }));

  it('unlock no stroke that was written under a lock, unless a user moves it out', () => {
    const stepsArbitrary = ANY_STEPS.map(steps =>
      steps.filter(step => step.actionName !== 'unlockNotebook'),
    );
    return assertProperty(stepsArbitrary, 30, async ({devices, secretIds}) => {
      await exchangeBackups(...devices);

      const unlockedIds = devices.flatMap(listUnlockedStrokeIds);
      expect(unlockedIds.filter(id => secretIds.has(id))).toEqual([]);
    });
  });

  it('end with one library that further restores leave unchanged', () =>
    assertProperty(ANY_STEPS, 60, async ({devices}) => {
      await exchangeBackups(...devices);

      const expectedTables = dumpTables(devices[0]);
      for (const device of devices) {
        await restoreFromCloud(device);
        expect(dumpTables(device)).toEqual(expectedTables);
      }
    }));
});

describe('renames and moves while one device writes', () => {
  it('merge into the same library in either order', () =>
    assertProperty(
      createFieldStepsArbitrary({write: 0}),
      20,
      async ({devices}) => {
        const [forward, backward] = [
          await createDevice(),
          await createDevice(),
        ];
        await Promise.all(devices.map(device => backUpToCloud(device)));

        for (const index of [0, 1, 2]) {
          await restoreFromDevice(forward, devices[index]);
          await restoreFromDevice(backward, devices[2 - index]);
        }

        expect(dumpTables(forward)).toEqual(dumpTables(backward));
      },
    ));

  it("give one note with A's strokes, B's title and C's notebook", () =>
    assertProperty(
      createFieldStepsArbitrary({write: 0, rename: 1, moveToNewNotebook: 2}),
      20,
      async ({devices}) => {
        const [[{id, strokeIds}], [{title}], [{notebook_id}]] =
          devices.map(listVisibleNotes);

        await exchangeBackups(...devices);

        expect(listVisibleNotes(devices[0])).toEqual([
          {id, strokeIds, title, notebook_id},
        ]);
      },
    ));
});
