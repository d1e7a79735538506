import type { DesignDocument } from '@surimono/document';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useDesignRenderer } from '@/contexts/DesignRendererContext';
import { usePlatform } from '@/contexts/PlatformContext';
import { useCurrentUser } from '@/contexts/SessionContext';
import type { ExportSettings } from '@/rendering/DesignRenderer';
import { getExportFileName } from '@/rendering/exportFileName';
import { getWorkspacePath } from '@/sync/workspace';

export type ExportDestination = 'photoLibrary' | 'shareSheet';

interface ExportedFile extends ExportSettings {
  document: DesignDocument;
  path: string;
}

/** Returns a mutation that renders the design and saves or shares the file, and its progress. */
export function useDesignExport(document: DesignDocument, title: string, settings: ExportSettings) {
  const { fileStorage, permissions, saveToPhotoLibrary, shareFile } = usePlatform();
  const renderer = useDesignRenderer();
  const directory = `${getWorkspacePath(useCurrentUser().id)}/exports/design`;
  /** Null unless a file is being rendered. */
  const [progress, setProgress] = useState<number | null>(null);
  const lastFileRef = useRef<ExportedFile>(null);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function writeFile(signal: AbortSignal): Promise<string> {
    const path = `${directory}/${getExportFileName(title, settings.format)}`;
    const lastFile = lastFileRef.current;
    if (
      lastFile?.path === path &&
      lastFile.document === document &&
      lastFile.transparent === settings.transparent
    ) {
      return path;
    }
    lastFileRef.current = null;
    setProgress(0);
    try {
      const { bytes } = await renderer.renderExport(document, {
        ...settings,
        signal,
        onProgress: setProgress,
      });
      setProgress(1);
      await fileStorage.removePath(directory);
      await fileStorage.writeBytes(path, bytes);
    } finally {
      setProgress(null);
    }
    lastFileRef.current = { ...settings, document, path };
    return path;
  }

  const mutation = useMutation({
    gcTime: 0,
    async mutationFn(destination: ExportDestination) {
      const controller = new AbortController();
      controllerRef.current = controller;
      if (destination === 'photoLibrary' && !(await permissions.requestAccess('savePhotos'))) {
        return 'denied';
      }
      const path = await writeFile(controller.signal);
      if (controller.signal.aborted) {
        return 'aborted';
      }
      if (destination === 'shareSheet') {
        await shareFile(path, `image/${settings.format}`);
        return 'shared';
      }
      await saveToPhotoLibrary(path);
      return 'saved';
    },
  });
  return { mutation, progress };
}
