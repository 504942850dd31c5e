import mockAsyncStorage from '@react-native-async-storage/async-storage/jest/async-storage-mock';
import mockSafeArea from 'react-native-safe-area-context/jest/mock';

jest.mock('@react-native-async-storage/async-storage', () => mockAsyncStorage);
jest.mock('react-native-safe-area-context', () => mockSafeArea);

// The dropdown picker builds its own modal with this deprecated view, even when it shows none.
const { warn } = console;
console.warn = (...args) => /^SafeAreaView has been deprecated/.test(args[0]) || warn(...args);

// Android's dialogs are native modules, which the preset does not have. iOS's wheels render as they are.
jest.mock('@react-native-community/datetimepicker', () =>
  jest.requireActual('react-native').Platform.OS === 'android'
    ? { DateTimePickerAndroid: { open: jest.fn() } }
    : jest.requireActual('@react-native-community/datetimepicker'),
);
