import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import NetInfo from '@react-native-community/netinfo';
import { Appearance } from 'react-native';
import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import Share from 'react-native-share';
import { createNativeServices } from '@/platform/native/createNativeServices';

jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }));
jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { saveAsset: jest.fn() },
}));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@shopify/react-native-skia', () => ({}));
jest.mock('react-native-blob-util', () => require('../support/blobUtil'));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'ja-JP' }, { languageTag: 'en-GB' }],
}));
jest.mock('react-native-permissions', () => ({}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-webview', () => ({}));

const services = createNativeServices('https://api.test/');
const EXPORT_PATH = 'exports/夏 #1.png';
const EXPORT_URI = 'file:///documents/storage/exports/%E5%A4%8F%20%231.png';

test('removes the trailing slash of the server address', () => {
  expect(services.apiUrl).toBe('https://api.test');
});

test('lists language tags in order of preference', () => {
  expect(services.getLanguageTags()).toEqual(['ja-JP', 'en-GB']);
});

test('reads null from an empty keychain, and the token after writing it', async () => {
  getGenericPassword.mockResolvedValue(false);
  setGenericPassword.mockImplementation(async (username, password) =>
    getGenericPassword.mockResolvedValue({ username, password }),
  );
  expect(await services.tokenStorage.readToken()).toBeNull();
  await services.tokenStorage.writeToken('secret');
  expect(await services.tokenStorage.readToken()).toBe('secret');
});

test('reads null when the token cannot be decrypted', async () => {
  getGenericPassword.mockRejectedValue(new Error('Decryption failed'));
  expect(await services.tokenStorage.readToken()).toBeNull();
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('sets the appearance %s as the color scheme %s', (appearance, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  services.setSystemAppearance(appearance);
  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as online: %s', (isConnected, expectedIsOnline) => {
  NetInfo.addEventListener.mockImplementation(reportState => reportState({ isConnected }));
  const listener = jest.fn();
  services.subscribeToConnectivity(listener);
  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});

test('shares and saves a file by its percent-encoded URI', async () => {
  await services.shareFile(EXPORT_PATH, 'image/png');
  await services.saveToPhotoLibrary(EXPORT_PATH);
  expect(Share.open).toHaveBeenCalledWith({
    url: EXPORT_URI,
    type: 'image/png',
    failOnCancel: false,
  });
  expect(CameraRoll.saveAsset).toHaveBeenCalledWith(EXPORT_URI, { type: 'photo' });
});
