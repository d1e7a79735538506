import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';
import type { KeyValueStorage, PermissionKind, Permissions } from '../PlatformServices';

const SCOPED_STORAGE_API_LEVEL = 29;

/** Returns null where the system needs no permission, as for its own photo picker. */
function getSystemPermission(kind: PermissionKind): Permission | null {
  if (kind === 'readPhotos') {
    return null;
  }
  if (Platform.OS !== 'android') {
    // CameraRoll.saveAsset reads the new asset back, and rejects under add-only access.
    return kind === 'camera' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.IOS.PHOTO_LIBRARY;
  }
  if (kind === 'camera') {
    return PERMISSIONS.ANDROID.CAMERA;
  }
  return Platform.Version < SCOPED_STORAGE_API_LEVEL
    ? PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE
    : null;
}

const isGranted = (status: PermissionStatus) =>
  status === RESULTS.GRANTED || status === RESULTS.LIMITED;

const getStatusKey = (kind: PermissionKind) => `permissionStatus/${kind}`;

export function createPermissions(storage: KeyValueStorage): Permissions {
  return {
    async isDenied(kind) {
      const permission = getSystemPermission(kind);
      const status = permission ? await check(permission) : RESULTS.GRANTED;
      if (status !== RESULTS.DENIED) {
        return !isGranted(status);
      }
      // DENIED means "requestable", but on Android only a request can report BLOCKED.
      return (
        Platform.OS === 'android' && (await storage.getItem(getStatusKey(kind))) === RESULTS.BLOCKED
      );
    },
    async requestAccess(kind) {
      const permission = getSystemPermission(kind);
      if (!permission) {
        return true;
      }
      const status = await request(permission);
      await storage.setItem(getStatusKey(kind), status);
      return isGranted(status);
    },
    openSettings: () => openSettings('application'),
  };
}
