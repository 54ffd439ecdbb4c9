jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// FlashList renders no rows until it has measured a viewport.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 64 }),
  };
});

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageTag: 'en-US', decimalSeparator: '.' }]),
}));

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
}));

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

// The mock in the preset never calls its listeners.
jest.mock('react-native/Libraries/AppState/AppState', () => {
  const { DeviceEventEmitter } = require('react-native');
  return {
    __esModule: true,
    default: {
      currentState: 'active',
      addEventListener: (type, listener) =>
        DeviceEventEmitter.addListener(`appState:${type}`, listener),
    },
  };
});

// Reanimated cannot measure under Jest, and warns when a swipeable row asks it to.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  measure: () => ({ x: 0, y: 0, width: 0, height: 0, pageX: 0, pageY: 0 }),
}));

// The preset's window has a font scale of 2, which selects the layouts for large text.
const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
require('react-native').Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });
