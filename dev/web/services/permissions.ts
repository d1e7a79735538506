import type { PermissionKind, Permissions } from '@/platform/PlatformServices';

/** Every permission is granted unless the page's address names it, as in `?deny=camera&deny=savePhotos`. */
const deniedKinds = new Set(new URLSearchParams(location.search).getAll('deny'));
const isDenied = (kind: PermissionKind) => deniedKinds.has(kind);

export const permissions: Permissions = {
  isDenied: async kind => isDenied(kind),
  requestAccess: async kind => !isDenied(kind),
  // Stands in for a member who turns the permission on in Settings.
  openSettings: async () => deniedKinds.clear(),
};
