import {Dimensions} from 'react-native';
import {
  act,
  cleanupAsync,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {Main} from '../src/screens/Main';
import {createTestServices, launchTestStore, terminateStore} from './store';

export const PHONE_SIZE = {width: 390, height: 844};
export const TABLET_SIZE = {width: 1180, height: 820};
// Jest ends a native animation after 16 ms, and BottomTabView sets state 32 ms after that.
const TAB_TRANSITION_DELAYS_MS = [16, 32];

function waitForTabTransition() {
  return act(async () => {
    for (const delayMs of TAB_TRANSITION_DELAYS_MS) {
      await new Promise(resolve => setTimeout(resolve, delayMs));
    }
  });
}

export function setWindowSize(size) {
  const dimensions = {...size, scale: 2, fontScale: 1};
  act(() => Dimensions.set({window: dimensions, screen: dimensions}));
}

// Launches the whole app and returns {store, services, repositories}.
export async function renderApp(
  services = createTestServices(),
  windowSize = TABLET_SIZE,
) {
  setWindowSize(windowSize);
  const app = await launchTestStore(services);
  render(<Main store={app.store} />);
  await act(async () => {});
  return app;
}

export async function restartApp({store, services}) {
  await cleanupAsync();
  terminateStore(store);
  return renderApp(services, Dimensions.get('window'));
}

// Of several matches, the last is on top: a dialog's above a sheet's above a screen's.
async function findTopControl(role, name) {
  return (await screen.findAllByRole(role, {name, disabled: false})).at(-1);
}

export async function pressControl(role, name) {
  const control = await findTopControl(role, name);
  await act(async () => {
    fireEvent.press(control);
  });
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function openTab(name) {
  const tab = (await screen.findAllByLabelText(name)).at(-1);
  await act(async () => fireEvent.press(tab));
  await waitForTabTransition();
}

export async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function chooseLongPressAction(itemName, actionTitle) {
  fireEvent(await findTopControl('button', itemName), 'longPress');
  await pressControl('menuitem', actionTitle);
}

export function waitForSheetsToClose({store}) {
  return waitFor(() => expect(store.feedback.open_sheet_count).toBe(0));
}
