import { createMemoryStorage } from '@surimono/dev/memoryStorage';
import { Platform } from 'react-native';
import { check, request } from 'react-native-permissions';
import { createPermissions } from '@/platform/native/createPermissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

function setUpPermissions(platform, version = 36) {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  return createPermissions(createMemoryStorage().keyValueStorage);
}

test.each([
  ['ios', 18, 'readPhotos', []],
  ['ios', 18, 'savePhotos', ['ios.permission.PHOTO_LIBRARY']],
  ['ios', 18, 'camera', ['ios.permission.CAMERA']],
  ['android', 28, 'readPhotos', []],
  ['android', 28, 'savePhotos', ['android.permission.WRITE_EXTERNAL_STORAGE']],
  ['android', 29, 'savePhotos', []],
  ['android', 36, 'camera', ['android.permission.CAMERA']],
])('on %s %i, %s requests %j', async (platform, version, kind, expectedPermissions) => {
  request.mockResolvedValue('granted');
  expect(await setUpPermissions(platform, version).requestAccess(kind)).toBe(true);
  expect(request.mock.calls.flat()).toEqual(expectedPermissions);
});

test.each([
  ['limited', true, false],
  ['denied', false, false],
  ['blocked', false, true],
  ['unavailable', false, true],
])('status %s gives access %s and isDenied %s', async (status, hasAccess, isDenied) => {
  const permissions = setUpPermissions('ios');
  check.mockResolvedValue(status);
  request.mockResolvedValue(status);
  expect(await permissions.isDenied('savePhotos')).toBe(isDenied);
  expect(await permissions.requestAccess('savePhotos')).toBe(hasAccess);
});

test('remembers a blocked camera on Android until it is granted in Settings', async () => {
  const permissions = setUpPermissions('android');
  check.mockResolvedValue('denied');
  request.mockResolvedValue('blocked');
  expect(await permissions.isDenied('camera')).toBe(false);
  await permissions.requestAccess('camera');
  expect(await permissions.isDenied('camera')).toBe(true);
  check.mockResolvedValue('granted');
  expect(await permissions.isDenied('camera')).toBe(false);
});
