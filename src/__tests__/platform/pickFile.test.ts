import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { pickFile } from '@/platform/native/pickFile';
import { entries } from '../support/blobUtil';

jest.mock('react-native-blob-util', () => require('../support/blobUtil'));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  types: {},
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));

const COPY_URI = 'file:///cache/my%20copy';
entries.set('/cache/my copy', Buffer.of(1, 2, 3));

test('returns the name, size and bytes of a library photo', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: COPY_URI, fileName: 'a.png' }] });
  const file = await pickFile('library');
  expect(file).toMatchObject({ name: 'a.png', sizeBytes: 3 });
  expect([...(await file.readBytes())]).toEqual([1, 2, 3]);
});

test('measures the local copy of a document whose provider reports no size', async () => {
  pick.mockResolvedValue([{ uri: 'content://drive/1', name: 'お品書き.pdf', size: null }]);
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: COPY_URI }]);
  expect(await pickFile('files')).toMatchObject({ name: 'お品書き.pdf', sizeBytes: 3 });
});

test.each(['library', 'camera', 'files'])('returns null when %s is cancelled', async source => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });
  launchCamera.mockResolvedValue({ didCancel: true });
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await pickFile(source)).toBeNull();
});

test('rejects with the cause of a failure', async () => {
  launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });
  await expect(pickFile('camera')).rejects.toThrow('camera_unavailable');
  pick.mockResolvedValue([{ uri: 'content://drive/1' }]);
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'disk full' }]);
  await expect(pickFile('files')).rejects.toThrow('disk full');
});
