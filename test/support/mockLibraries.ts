jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

// React records a stack for each element, and Jest's 100 frames make that slow.
Error.stackTraceLimit = 10;

// Icons are hidden from screen readers, and so from queries. Drawing them only takes time.
jest.mock('../../mobile/src/ui/Icon', () => ({ Icon: () => null }));
