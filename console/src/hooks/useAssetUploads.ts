import type { SharedAssetDetails, UploadableKind } from '@surimono/contracts/staff/assets';
import { useMutation } from '@tanstack/react-query';
import pMap from 'p-map';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { RequestError } from '../api/httpClient';
import { previewArtwork, uploadAsset } from '../queries/assets';

export interface AssetUpload {
  id: string;
  file: File;
  name: string;
  nameJa: string;
  /** A `refused` file cannot be converted. A `failed` one is sent again with the next submission. */
  status: 'checking' | 'refused' | 'ready' | 'uploading' | 'failed' | 'added';
  previewImage?: Blob;
  palette?: string[];
  error?: unknown;
}

const CONCURRENCY = 3;

function getFileStem(file: File): string {
  return file.name
    .normalize('NFC')
    .replace(/(.)\.\w+$/, '$1')
    .replace(/[_-]+/g, ' ');
}

export function useAssetUploads(kind: UploadableKind) {
  const [uploads, setUploads] = useState<AssetUpload[]>([]);
  const pendingUploads = uploads.filter(({ status }) => status === 'ready' || status === 'failed');

  function updateUpload(id: string, changes: Partial<AssetUpload>) {
    setUploads(current =>
      current.map(upload => (upload.id === id ? { ...upload, ...changes } : upload)),
    );
  }

  async function checkArtwork({ id, file }: AssetUpload) {
    try {
      const { svg, palette } = await previewArtwork(file);
      updateUpload(id, {
        status: 'ready',
        palette,
        previewImage: new Blob([svg], { type: 'image/svg+xml' }),
      });
    } catch (error) {
      updateUpload(id, { status: 'refused', error });
    }
  }

  function addFiles(files: File[]) {
    const isPhoto = kind === 'stockImage';
    const newUploads = files.map((file): AssetUpload => ({
      id: createUuid(),
      file,
      name: getFileStem(file),
      nameJa: '',
      status: isPhoto ? 'ready' : 'checking',
      previewImage: isPhoto && /^image\/(jpeg|png|webp)$/.test(file.type) ? file : undefined,
    }));
    setUploads(current => [...current, ...newUploads]);
    if (!isPhoto) {
      void pMap(newUploads, checkArtwork, { concurrency: CONCURRENCY });
    }
  }

  /** Resolves to whether the file was added. */
  async function sendUpload(upload: AssetUpload, details: SharedAssetDetails): Promise<boolean> {
    const name = upload.name.trim() || upload.nameJa.trim() || getFileStem(upload.file);
    updateUpload(upload.id, { status: 'uploading', error: undefined });
    try {
      await uploadAsset(upload.file, {
        ...details,
        kind,
        name,
        nameJa: upload.nameJa.trim() || name,
      });
      updateUpload(upload.id, { status: 'added' });
      return true;
    } catch (error) {
      updateUpload(upload.id, { status: 'failed', error });
      return false;
    }
  }

  const submission = useMutation({
    async mutationFn(details: SharedAssetDetails) {
      const results = await pMap(pendingUploads, upload => sendUpload(upload, details), {
        concurrency: CONCURRENCY,
      });
      const failedCount = results.filter(isAdded => !isAdded).length;
      if (failedCount > 0) {
        throw new RequestError({
          code: 'uploads_failed',
          message: `${failedCount} uploads failed`,
          details: { failedCount },
        });
      }
    },
  });

  return {
    uploads,
    pendingCount: pendingUploads.length,
    submission,
    addFiles,
    updateUpload,
    removeUpload: (id: string) => setUploads(current => current.filter(upload => upload.id !== id)),
  };
}
