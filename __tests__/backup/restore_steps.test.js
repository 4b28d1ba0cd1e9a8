import {createFakeCloud} from '../../dev/fakes/cloud_storage';
import {backUpToCloud} from '../../src/backup/cloud_backup';
import {restoreFromCloud} from '../../src/backup/cloud_restore';
import {STROKES_PER_STEP} from '../../src/backup/stored_pages';
import {
  addNote,
  addStroke,
  createDevice,
  dumpTables,
  listVisibleNotes,
  transferBackup,
} from '../../test/backup_devices';
import {createStroke} from '../../test/item_factories';

const STROKE_COUNT = 2 * STROKES_PER_STEP + 50;

let deviceA;
let deviceB;
let noteId;

beforeEach(async () => {
  const cloud = createFakeCloud();
  deviceA = await createDevice(cloud);
  deviceB = await createDevice(cloud);
  const items = Array.from({length: STROKE_COUNT - 1}, () =>
    createStroke([[1, 1]]),
  );
  ({noteId} = addNote(deviceA, {items}));
  await transferBackup(deviceA, deviceB);
  addStroke(deviceA, noteId, 'a');
});

// Transfers A's backup to B. Resolves to the result of readValue() at each yield and at the end.
async function sampleRestoreSteps(readValue) {
  const values = [];
  await transferBackup(deviceA, {
    ...deviceB,
    yieldControl: () => values.push(readValue()),
  });
  return [...values, readValue()];
}

describe('a restore of a long note', () => {
  it.each([
    ['a newer version', () => {}],
    ['a conflict', () => addStroke(deviceB, noteId, 'b')],
    [
      'a purge',
      () =>
        deviceA.repositories.deletedItems.purgeItems([
          {kind: 'note', id: noteId},
        ]),
    ],
  ])(
    'changes at most STROKES_PER_STEP rows between two yields for %s',
    async (_title, changeNote) => {
      changeNote();

      const rowCounts = await sampleRestoreSteps(
        () =>
          deviceB.database.getFirstSync('SELECT total_changes() AS count')
            .count,
      );

      const stepSizes = rowCounts
        .slice(1)
        .map((count, index) => count - rowCounts[index]);
      expect(Math.max(...stepSizes)).toBe(STROKES_PER_STEP);
    },
  );

  it('shows the whole old version or the whole new one at every step', async () => {
    const strokeCounts = await sampleRestoreSteps(
      () => listVisibleNotes(deviceB)[0].strokeIds.length,
    );

    expect([...new Set(strokeCounts)]).toEqual([
      STROKE_COUNT,
      STROKE_COUNT + 1,
    ]);
  });

  it('keeps the reading position on a page whose id changes', async () => {
    const {notes} = deviceA.repositories;
    notes.saveReadingPosition(noteId, notes.getFirstPage(noteId).id);

    await transferBackup(deviceA, deviceB);

    const {getNote, getFirstPage} = deviceB.repositories.notes;
    expect(getNote(noteId).last_page_id).toBe(getFirstPage(noteId).id);
  });

  it('frees the space that it took when the disk fills', async () => {
    await backUpToCloud(deviceA);
    const expectedTables = dumpTables(deviceB);
    const {snapshots} = deviceB.repositories;
    const {insertStrokeBatch} = snapshots;
    jest
      .spyOn(snapshots, 'insertStrokeBatch')
      .mockImplementationOnce(insertStrokeBatch)
      .mockImplementation(() => {
        throw new Error('database or disk is full');
      });

    await expect(restoreFromCloud(deviceB)).rejects.toThrow('disk is full');

    expect(dumpTables(deviceB)).toEqual(expectedTables);
  });

  it('leaves later saves synced to the disk', async () => {
    const modes = await sampleRestoreSteps(
      () => deviceB.database.getFirstSync('PRAGMA synchronous').synchronous,
    );

    const fullMode = 2;
    expect([...new Set(modes)]).toEqual([fullMode]);
  });

  it.each([
    ['is not JSON', '[['],
    ['has an entry of another type', '["text"]'],
    ['repeats an id', '[["s",1,null,0,1],["s",2,null,1,1]]'],
    ['points past the batch', '[["s",1,null,0,1],["t",2,null,1,9]]'],
    ['uses the same points twice', '[["s",1,null,0,2],["t",2,null,0,2]]'],
    ['has a negative size', '[["s",1,null,0,3],["t",2,null,3,-1]]'],
  ])('keeps the local version if a stroke index %s', async (_title, json) => {
    const expectedTables = dumpTables(deviceB);
    const batch = {
      tool: 'pen',
      color: '#000000',
      width: 2,
      video_id: null,
      stroke_count: 2,
      index: new TextEncoder().encode(json),
      points: Uint8Array.of(0, 0),
    };
    jest
      .spyOn(deviceA.repositories.snapshots, 'readStrokeBatches')
      .mockReturnValue({batches: [batch]});

    const {skippedNotes} = await transferBackup(deviceA, deviceB);

    expect(skippedNotes).toMatchObject([{reason: 'unreadable'}]);
    expect(dumpTables(deviceB)).toEqual(expectedTables);
  });
});
