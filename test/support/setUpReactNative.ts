// The Jest setup that each UI library ships.
require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

require('react-native-reanimated').setUpTests();

// React Navigation's stack reads this deprecated export, which would warn once in every test file.
const warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => {});
void require('react-native').InteractionManager;
warnSpy.mockRestore();
