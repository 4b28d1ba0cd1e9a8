import {MAX_DRAFT_TEXT_LENGTH} from '../../../src/stores/classrooms/PostDraft';
import {
  getDraft,
  launchSignedInDevice,
  listStoredValues,
  restartDevice,
  startServer,
} from '../../../test/classrooms';

const MAX_ROW_BYTES = 2 * 1024 * 1024;

let device;

beforeEach(async () => {
  device = await launchSignedInDevice(await startServer(), 'A');
});

afterEach(() => jest.restoreAllMocks());

async function createClassroomWithDraft(text) {
  const classroom = await device.store.classrooms.createClassroom('Physics');
  getDraft(device, classroom).setText(text);
  return classroom;
}

it("keeps every row below Android's 2 MB when the drafts together exceed it", async () => {
  const text = '名'.repeat(MAX_DRAFT_TEXT_LENGTH);
  const draftCount = Math.ceil(MAX_ROW_BYTES / Buffer.byteLength(text));

  for (let index = 0; index < draftCount; index++) {
    await createClassroomWithDraft(text);
  }

  const values = await listStoredValues(device);
  const byteCounts = values.map(value => Buffer.byteLength(value));
  expect(Math.max(...byteCounts)).toBeLessThan(MAX_ROW_BYTES);
});

it('writes only the draft that changes', async () => {
  await createClassroomWithDraft('Unchanged');
  const classroom = await createClassroomWithDraft('First');
  const setItem = jest.spyOn(device.services.keyValueStorage, 'setItem');

  getDraft(device, classroom).setText('Second');

  expect(setItem.mock.calls.map(([, json]) => JSON.parse(json).text)).toEqual([
    'Second',
  ]);
});

it('restores the other drafts when one is unreadable', async () => {
  const damagedClassroom = await createClassroomWithDraft('Lost');
  const classroom = await createClassroomWithDraft('Kept');
  await device.services.keyValueStorage.setItem(
    `classroom_draft:${damagedClassroom.id}`,
    '{',
  );
  jest.spyOn(console, 'error').mockImplementation(() => {});

  const restartedDevice = await restartDevice(device);

  expect(getDraft(restartedDevice, classroom).text).toBe('Kept');
});
