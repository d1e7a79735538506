import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/IconButton';
import { PermissionSheet } from '@/components/common/PermissionSheet';
import { usePlatform } from '@/contexts/PlatformContext';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useShowToast } from '@/contexts/ToastContext';
import type { ExportDestination } from '@/hooks/useDesignExport';
import { useShowError } from '@/hooks/useShowError';
import { getExportFileName } from '@/rendering/exportFileName';
import { getWorkspacePath } from '@/sync/workspace';
import type { Viewer } from './useViewer';

/** Saves or shares the current 3D view. */
export function CaptureActions({ viewer, title }: { viewer: Viewer; title: string }) {
  const { t } = useTranslation();
  const { fileStorage, permissions, saveToPhotoLibrary, shareFile } = usePlatform();
  const directory = `${getWorkspacePath(useCurrentUser().id)}/exports/preview`;
  const showToast = useShowToast();
  const showError = useShowError();
  const [isPermissionDenied, setPermissionDenied] = useState(false);

  async function writeCapture(): Promise<string> {
    const path = `${directory}/${getExportFileName(title, 'jpeg')}`;
    const bytes = await viewer.captureView();
    await fileStorage.removePath(directory);
    await fileStorage.writeBytes(path, bytes);
    return path;
  }

  const { mutate: exportView, isPending } = useMutation({
    async mutationFn(destination: ExportDestination) {
      if (destination === 'shareSheet') {
        await shareFile(await writeCapture(), 'image/jpeg');
      } else if (await permissions.requestAccess('savePhotos')) {
        await saveToPhotoLibrary(await writeCapture());
        showToast({ tone: 'success', message: t('output.saved') });
      } else {
        setPermissionDenied(true);
      }
    },
    onError: error => showError(error),
  });

  const isDisabled = isPending || viewer.status !== 'rendered';
  return (
    <>
      <IconButton
        icon={Download}
        label={t('print.preview.save')}
        disabled={isDisabled}
        onPress={() => exportView('photoLibrary')}
      />
      <IconButton
        icon={Share}
        label={t('print.preview.share')}
        disabled={isDisabled}
        onPress={() => exportView('shareSheet')}
      />
      <PermissionSheet
        kind="savePhotos"
        visible={isPermissionDenied}
        onClose={() => setPermissionDenied(false)}
      />
    </>
  );
}
