import { MAX_UPLOAD_BYTES, type UploadPurpose } from '@surimono/contracts/uploads';
import type { ImageSource } from '@surimono/document';
import { useState } from 'react';
import { RequestError } from '@/api/RequestError';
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
  const [isImporting, setIsImporting] = useState(false);
  const [deniedKind, setDeniedKind] = useState<'readPhotos' | 'camera'>();

  /** Resolves to null when the member cancels, or after showing why the import failed. */
  async function importImage(source: PickerSource): Promise<ImageSource | null> {
    try {
      const kind = source === 'camera' ? 'camera' : 'readPhotos';
      if (source !== 'files' && !(await permissions.requestAccess(kind))) {
        setDeniedKind(kind);
        return null;
      }
      const file = await pickFile(source);
      if (!file) {
        return null;
      }
      if (file.sizeBytes > MAX_UPLOAD_BYTES) {
        throw new RequestError(
          'file_too_large',
          `sizeBytes ${file.sizeBytes} exceeds ${MAX_UPLOAD_BYTES}`,
        );
      }
      setIsImporting(true);
      const { bytes, size } = await prepareImageUpload(imageCodec, await file.readBytes());
      return {
        imageRef: await uploads.addFile(bytes, purpose, { needsConversion: size === null }),
        sourceSize: size,
      };
    } catch (error) {
      showError(error);
      return null;
    } finally {
      setIsImporting(false);
    }
  }

  const permissionSheet = (
    <PermissionSheet
      kind={deniedKind ?? 'readPhotos'}
      visible={deniedKind !== undefined}
      onClose={() => setDeniedKind(undefined)}
    />
  );
  return { importImage, isImporting, permissionSheet };
}
