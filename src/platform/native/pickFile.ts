import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import type { PickedFile, PickerSource } from '../PlatformServices';
import { parseFileUri } from './devicePaths';
import { readFileBytes } from './fileSystem';

/** `uri` is the picker's copy, in a directory that the system clears. */
async function describeFile(uri: string, name?: string | null): Promise<PickedFile> {
  const path = parseFileUri(uri);
  const { filename, size } = await BlobUtil.fs.stat(path);
  return { name: name ?? filename, sizeBytes: size, readBytes: () => readFileBytes(path) };
}

async function pickPhoto(source: 'library' | 'camera') {
  // Without a size or quality option the picker does not re-encode, so alpha is kept.
  // In the compatible mode iOS converts HEIC to JPEG, which Skia can decode offline.
  const { didCancel, errorCode, errorMessage, assets } = await (source === 'camera'
    ? launchCamera({ mediaType: 'photo', presentationStyle: 'fullScreen' })
    : launchImageLibrary({ mediaType: 'photo', assetRepresentationMode: 'compatible' }));
  if (didCancel) {
    return null;
  }
  const [asset] = assets ?? [];
  if (!asset?.uri) {
    throw new Error(`${source} picker failed with errorCode ${errorCode}: ${errorMessage}`);
  }
  return describeFile(asset.uri, asset.fileName);
}

async function pickDocument() {
  try {
    const [{ uri, name }] = await pick({ mode: 'import', type: [types.images, types.pdf] });
    // A content provider's URI has no path, and may report no size.
    const [copy] = await keepLocalCopy({
      files: [{ uri, fileName: 'import' }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`cannot copy ${uri}: ${copy.copyError}`);
    }
    return await describeFile(copy.localUri, name);
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

export function pickFile(source: PickerSource): Promise<PickedFile | null> {
  return source === 'files' ? pickDocument() : pickPhoto(source);
}
