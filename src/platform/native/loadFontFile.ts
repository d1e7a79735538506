import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { readFileBytes } from './fileSystem';

const { fs } = BlobUtil;

/**
 * Reads a file of packages/fonts/generated/files. Gradle merges that directory into the assets;
 * Xcode copies it, under its own name, into the app bundle.
 */
export function loadFontFile(fileName: string): Promise<Uint8Array> {
  return readFileBytes(
    Platform.OS === 'android' ? fs.asset(fileName) : `${fs.dirs.MainBundleDir}/files/${fileName}`,
  );
}
