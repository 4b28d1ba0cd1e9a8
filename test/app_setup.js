import {cleanupAsync, configure} from '@testing-library/react-native/pure';
import {setUpTests} from 'react-native-reanimated';
import {runCleanupTasks} from './cleanup';

// Jest has no layout engine, so FlashList gets a 400 × 900 viewport and 100 × 72 items.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual(
    '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
  ),
  measureParentSize: () => ({x: 0, y: 0, width: 400, height: 900}),
  measureFirstChildLayout: () => ({x: 0, y: 0, width: 400, height: 900}),
  measureItemLayout: () => ({x: 0, y: 0, width: 100, height: 72}),
}));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Jest ignores the package's "react-native" field, and the CommonJS build's gesture callbacks are
// not compiled to worklets. This loads the source that Metro loads.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual(
    'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  ),
);
jest.mock('react-native-draggable-flatlist', () =>
  jest.requireActual('react-native-draggable-flatlist/src'),
);

setUpTests();
configure({asyncUtilTimeout: 15000});

afterEach(async () => {
  await cleanupAsync();
  await runCleanupTasks();
});
