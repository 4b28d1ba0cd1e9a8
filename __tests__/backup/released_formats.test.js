// Users keep backups for years. Never regenerate a fixture: add one for each new format version.
import {readFileSync} from 'node:fs';
import {importArchive} from '../../src/backup/archive';
import {createDevice, listVisibleNotes} from '../../test/backup_devices';

describe('an archive of format version 1', () => {
  let device;
  let result;
  let note;
  let items;

  beforeEach(async () => {
    device = await createDevice();
    await device.files.writeBytes(
      'cache/backup.tar',
      readFileSync(require.resolve('./fixtures/version_1.tar')),
    );
    result = await importArchive(device, 'cache/backup.tar');
    [note] = listVisibleNotes(device);
    const [page] = device.repositories.pages.listPages(note.id);
    items = device.repositories.items.listItems(page.id);
  });

  it('restores every kind of item', () => {
    expect(items.map(item => item.kind).join(' ')).toBe(
      'sticky table sticker shape timestamp text image stroke stroke',
    );
  });

  it('restores the points and the video time of a stroke', () => {
    expect(items.find(item => item.tool === 'highlighter')).toMatchObject({
      points: Float32Array.of(5, 5, 19 / 64),
      video_id: 'Lec01_abc-9',
      video_time_ms: 125000,
    });
  });

  it('restores the image file', async () => {
    const {fileName} = items.find(item => item.kind === 'image').payload;

    expect(
      await device.files.readBytes(`documents/images/${fileName}`),
    ).toEqual(Uint8Array.of(1, 2, 3));
  });

  it('restores the lock', () => {
    expect(
      device.repositories.notebooks.getNotebook(note.notebook_id),
    ).toMatchObject({title: 'Diary', locked: true});
  });

  it('restores Recently Deleted', () => {
    expect(device.repositories.deletedItems.listDeletedItems()).toMatchObject([
      {title: 'Week 1'},
    ]);
  });

  it('restores the course and its progress', () => {
    expect(
      device.repositories.courses.listLectures('playlist:PL1'),
    ).toMatchObject([{title: 'Vectors', position_sec: 90}]);
  });

  it('returns the settings', () => {
    expect(result.settings).toEqual({
      settings: {default_background: 'dotGrid'},
    });
  });
});
