jest.mock('@notifee/react-native', () => {
  const notifee = jest.requireActual('@notifee/react-native/jest-mock');
  notifee.default.getInitialNotification.mockResolvedValue(null);
  return notifee;
});
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-blob-util', () => jest.requireActual('../support/blobUtilStandIn'));
jest.mock('react-native-html-to-pdf', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('react-native-screens', () => ({
  ...jest.requireActual('react-native-screens'),
  enableScreens: jest.fn(),
}));
jest.mock('react-native-share', () => ({}));

// The Node build of Firebase Auth has no React Native persistence.
jest.mock('firebase/auth', () => {
  const auth = jest.requireActual('firebase/auth');
  return {...auth, getReactNativePersistence: () => auth.inMemoryPersistence};
});
