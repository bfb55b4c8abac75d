import '@rnmapbox/maps/setup-jest';
import 'react-native-gesture-handler/jestSetup';

// The mocks that these packages ship for their native halves.
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
  // The shipped mock leaves out the handle, where a sheet has its title.
  default: ({ handleComponent: Handle, children }) => (
    <>
      <Handle />
      {children}
    </>
  ),
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// A phone has none, and packages that see it take Node's paths.
delete global.Buffer;

const { RNMBXModule } = require('react-native').NativeModules;
RNMBXModule.EventTypes.CameraChanged = 'CameraChanged';
RNMBXModule.setAccessToken.mockImplementation(async (token) => token);

// A complaint from React or from a package fails the test.
const complaints = ['error', 'warn'].map((level) =>
  jest.spyOn(console, level).mockImplementation(),
);

afterEach(() => {
  const said = complaints.flatMap(({ mock }) => mock.calls.splice(0));
  expect(said.map((parts) => parts.join(' '))).toEqual([]);
});
