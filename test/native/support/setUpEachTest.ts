import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { format } from 'node:util';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { resetDevice } from './device';
import { setAuthSession } from './firebase/auth';
import { resetFirestore } from './firebase/firestore';
import { clearCommandStubs } from './firebase/functions';

// Node has these and Hermes does not, so a call from the app or from a library must fail here too.
delete Array.prototype.toSorted;
for (const name of ['DisplayNames', 'ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'])
  delete Intl[name];

// The test renderer gives views no native tag, which the bottom sheet's scroll view requires.
jest.spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);

// With fake timers, `findBy` and `waitFor` time out by simulated time, whatever the host's load.
jest.useFakeTimers();
configure({ asyncUtilTimeout: 2000 });
setupAllComponents();

let consoleMessages;

beforeEach(async () => {
  jest.clearAllMocks();
  consoleMessages = [];
  for (const method of ['log', 'warn', 'error']) {
    jest
      .spyOn(console, method)
      .mockImplementation((...values) => consoleMessages.push(format(...values)));
  }

  registerCSS(process.env.COMPILED_NATIVE_CSS, { inlineRem: 16 });
  resetDevice();
  setAuthSession(null);
  resetFirestore();
  clearCommandStubs();
  await AsyncStorage.clear();
});

afterEach(() => expect(consoleMessages).toEqual([]));
