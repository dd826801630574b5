// The Firebase SDK, replaced at its package boundary.
jest.mock('firebase/app', () => ({ initializeApp: (options, name) => ({ options, name }) }));
jest.mock('firebase/auth', () => jest.requireActual('./firebase/auth').authModule);
jest.mock('firebase/firestore', () => jest.requireActual('./firebase/firestore').firestoreModule);
jest.mock('firebase/functions', () => jest.requireActual('./firebase/functions').functionsModule);

// Mocks that the libraries ship.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The package's "react-native" entry, which Metro resolves and Jest does not.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

// Native modules that have no mock, or one that returns nothing.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-camera', () => ({ CameraView: jest.requireActual('./FakeCamera').FakeCamera }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    deviceName: 'Test phone',
    executionEnvironment: 'bare',
    expoConfig: jest.requireActual('../../../app.json').expo,
  },
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({
  maybeCompleteAuthSession: jest.fn(),
  openAuthSessionAsync: jest.fn(),
}));
