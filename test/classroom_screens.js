import {screen} from '@testing-library/react-native';
import {
  openTab,
  PHONE_SIZE,
  pressButton,
  pressControl,
  renderApp,
} from './screens';
import {terminateStore} from './store';

// On Android, each icon that a poll renders would update again, outside act, once its font loads.
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  loadAsync: () => new Promise(() => {}),
}));

// Relaunches a device of test/classrooms.js with its screens.
export function renderDevice({store, services}, windowSize = PHONE_SIZE) {
  terminateStore(store);
  return renderApp(services, windowSize);
}

export async function renderClassroom(device) {
  const app = await renderDevice(device);
  await openTab('Classrooms');
  await pressButton(/^Physics, /);
  await screen.findByLabelText('Write a post');
  return app;
}

export async function chooseMenuAction(buttonName, actionTitle) {
  await pressButton(buttonName);
  await pressControl('menuitem', actionTitle);
}
