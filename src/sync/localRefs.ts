import { v4 as createUuid } from 'uuid';

const LOCAL_REF_PREFIX = 'local:';

export function createLocalRef(): string {
  return LOCAL_REF_PREFIX + createUuid();
}

/** Tests whether `mediaRef` names a file on this device instead of a storage path. */
export function isLocalRef(mediaRef: string): boolean {
  return mediaRef.startsWith(LOCAL_REF_PREFIX);
}

export function getLocalId(localRef: string): string {
  return localRef.slice(LOCAL_REF_PREFIX.length);
}

/** The path has an extension because React Native on iOS appends `.png` to one without. */
export function getLocalFilePath(rootPath: string, localRef: string): string {
  return `${rootPath}/uploads/${getLocalId(localRef)}.bin`;
}
