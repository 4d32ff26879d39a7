import { AppState } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

// Lists, tabs and toasts update from timers, which would otherwise fire outside `act`.
jest.useFakeTimers();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@gorhom/bottom-sheet', () => require('./bottomSheetMock'));

// `setAppState` reads the listeners from these calls.
beforeEach(() => {
  jest.mocked(AppState.addEventListener).mockClear();
});
