import type { UploadPurpose } from '@surimono/contracts/uploads';
import type { ImageSource } from '@surimono/document';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { PermissionSheet } from '@/components/common/PermissionSheet';
import { usePlatform } from '@/contexts/PlatformContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useShowError } from '@/hooks/useShowError';
import type { PickerSource } from '@/platform/PlatformServices';
import { prepareImageUpload } from '@/rendering/prepareImageUpload';

/** Imports an image from the device into the upload queue. The caller renders `permissionSheet`. */
export function useImageImport(purpose: UploadPurpose = 'image') {
  const { permissions, pickFile, imageCodec } = usePlatform();
  const { uploads } = useWorkspace();
  const showError = useShowError();
  const [activeSource, setActiveSource] = useState<PickerSource>();
  const [deniedKind, setDeniedKind] = useState<'readPhotos' | 'camera'>();
  // Being always stale, this is read again when the member returns from Settings.
  const cameraQuery = useQuery({
    queryKey: ['isCameraDenied'],
    queryFn: () => permissions.isDenied('camera'),
    networkMode: 'always',
    staleTime: 0,
  });

  /** Resolves to null when the member cancels, or after showing why the import failed. */
  async function importImage(source: PickerSource): Promise<ImageSource | null> {
    setActiveSource(source);
    try {
      const kind = source === 'camera' ? 'camera' : 'readPhotos';
      if (source !== 'files' && !(await permissions.requestAccess(kind))) {
        setDeniedKind(kind);
        await cameraQuery.refetch();
        return null;
      }
      const file = await pickFile(source);
      if (!file) {
        return null;
      }
      const { bytes, size } = await prepareImageUpload(imageCodec, file);
      return {
        imageRef: await uploads.addFile(bytes, purpose, { size, needsConversion: size === null }),
        sourceSize: size,
      };
    } catch (error) {
      showError(error);
      return null;
    } finally {
      setActiveSource(undefined);
    }
  }

  const permissionSheet = (
    <PermissionSheet
      kind={deniedKind ?? 'readPhotos'}
      visible={deniedKind !== undefined}
      onClose={() => setDeniedKind(undefined)}
    />
  );
  return {
    importImage,
    activeSource,
    isImporting: activeSource !== undefined,
    isCameraDenied: cameraQuery.data === true,
    permissionSheet,
  };
}
