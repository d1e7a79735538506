import BlobUtil from 'react-native-blob-util';

const STORAGE_DIRECTORY = `${BlobUtil.fs.dirs.DocumentDir}/storage`;

/** Resolves a FileStorage path. */
export const getAbsolutePath = (path: string) => `${STORAGE_DIRECTORY}/${path}`;

export const getFileUri = (path: string) =>
  `file://${getAbsolutePath(path).split('/').map(encodeURIComponent).join('/')}`;

/** Returns the absolute path of a `file://` URI. */
export const parseFileUri = (uri: string) => decodeURIComponent(uri.replace(/^file:\/\//, ''));
