import {ImageFormat, Skia} from '@shopify/react-native-skia';
import {createFeedQuery} from '../src/api/classroom_queries';
import {registerCleanup} from './cleanup';
import {startFakeServer} from './fake_server';
import {encodeImage} from './pixels';
import {createTestServices, launchTestStore, terminateStore} from './store';

export const PASSWORD = 'correct horse';

export async function startServer(options) {
  const server = await startFakeServer(options);
  registerCleanup(server.close);
  return server;
}

export function launchDevice(server) {
  return launchTestStore(createTestServices({apiBaseUrl: server.baseUrl}));
}

export function restartDevice({store, services}) {
  terminateStore(store);
  return launchTestStore(services);
}

export function getLogin(displayName) {
  return {
    email: `${displayName.toLowerCase()}@example.com`,
    password: PASSWORD,
  };
}

export async function signUp({store: {account}}, displayName) {
  await account.signUp({...getLogin(displayName), displayName});
  await account.confirmRecoveryCodeSaved();
}

export async function launchSignedInDevice(server, displayName) {
  const device = await launchDevice(server);
  await signUp(device, displayName);
  return device;
}

// The classroom "Physics", with the devices of its owner A and its member B.
export async function startClassroom() {
  const server = await startServer();
  const owner = await launchSignedInDevice(server, 'A');
  const member = await launchSignedInDevice(server, 'B');
  const classroom = await owner.store.classrooms.createClassroom('Physics');
  await member.store.classrooms.joinClassroom(classroom.inviteCode);
  return {server, owner, member, classroom};
}

export function getDraft({store}, classroom) {
  return store.classrooms.drafts.getDraft(classroom.id);
}

export function createPickedImage() {
  const size = {width: 40, height: 20};
  const bytes = encodeImage({...size, format: ImageFormat.PNG}, canvas =>
    canvas.drawColor(Skia.Color('teal')),
  );
  return {...size, bytes, mimeType: 'image/png'};
}

export function setPickedImageCount({services}, imageCount) {
  services.imagePicker.chooseImages = async () =>
    Array.from({length: imageCount}, createPickedImage);
}

export async function fillDraft(
  device,
  classroom,
  {text = '', imageCount = 0},
) {
  const draft = getDraft(device, classroom);
  draft.setText(text);
  setPickedImageCount(device, imageCount);
  await draft.attachImages();
  return draft;
}

export async function sendPost(device, classroom, content) {
  return (await fillDraft(device, classroom, content)).sendPost();
}

// Polls once, and resolves to the feed's posts.
export async function pollFeed({store: {classrooms}}, classroom) {
  const query = createFeedQuery(classrooms.feeds, classroom.id);
  return (await classrooms.query_client.fetchQuery(query)).posts;
}

export async function pollPostTexts(device, classroom) {
  return (await pollFeed(device, classroom)).map(post => post.text);
}

export async function countRequests(server, method, pathSuffix) {
  const requests = await server.getRequests();
  return requests.filter(
    request => request.method === method && request.path.endsWith(pathSuffix),
  ).length;
}

export async function listStoredValues({services: {keyValueStorage}}) {
  const keys = await keyValueStorage.getAllKeys();
  return Promise.all(keys.map(keyValueStorage.getItem));
}

// All values in the device's key-value storage, as one string.
export async function readStoredText(device) {
  return (await listStoredValues(device)).join('\n');
}

export function listFilePaths({services}) {
  return [...services.files.bytesByPath.keys()];
}
