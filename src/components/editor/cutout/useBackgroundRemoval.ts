import { BACKGROUND_REMOVAL_TIMEOUT_MS } from '@surimono/contracts/backgroundRemoval';
import { findLayer, setEditedImage, type ImageLayer } from '@surimono/document';
import { onlineManager, useMutation, useMutationState } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { hasErrorCode, RequestError } from '@/api/RequestError';
import { runWithTimeout } from '@/api/requestTimeout';
import { getUploadSource, removeBackground, unlistUpload } from '@/api/uploads';
import { useDesignRenderer } from '@/contexts/DesignRendererContext';
import { useEditor, useEditorDesign } from '@/contexts/EditorContext';
import { useHttpClient } from '@/contexts/SessionContext';
import { useShowToast } from '@/contexts/ToastContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { hasSubject } from '@/rendering/imageContent';

class MissingSubjectError extends Error {}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(new Error('signal was aborted'))),
  );
}

/** Removes the background of a layer. The request outlives the panel that started it. */
export function useBackgroundRemoval({ id: layerId, imageRef }: ImageLayer) {
  const { t } = useTranslation();
  const http = useHttpClient();
  const editor = useEditor();
  const { uploads, media } = useWorkspace();
  const renderer = useDesignRenderer();
  const showToast = useShowToast();
  const mutationKey = ['backgroundRemoval', useEditorDesign().designId, layerId];

  function describeError(error: unknown) {
    if (error instanceof MissingSubjectError) {
      return t('images.removal.noSubject');
    }
    const isOffline = hasErrorCode(error, 'offline') || !onlineManager.isOnline();
    return t(isOffline ? 'common.offlineTitle' : 'images.removal.failure');
  }

  async function fetchCutout(signal: AbortSignal) {
    const storagePath = await uploads.resolveStoragePath(imageRef);
    const cutout = await removeBackground(http, storagePath, signal);
    // With the proxy on the device, the layer changes at the moment that the wait ends.
    await media.getFileUri(cutout.storagePath, 'proxy');
    return { sourceRefs: [imageRef, storagePath], cutout };
  }

  const mutation = useMutation({
    mutationKey,
    async mutationFn({ signal }: AbortController) {
      if (!onlineManager.isOnline()) {
        throw new RequestError('offline', 'Background removal requires a network connection');
      }
      // The upload and download are shared with others, so an abort only stops waiting for them.
      const result = await runWithTimeout(
        { description: 'Background removal', timeoutMs: BACKGROUND_REMOVAL_TIMEOUT_MS, signal },
        timeoutSignal => Promise.race([fetchCutout(timeoutSignal), rejectOnAbort(timeoutSignal)]),
      ).catch(error => (signal.aborted ? null : Promise.reject(error)));
      if (result && !(await hasSubject(renderer, result.cutout.storagePath))) {
        await unlistUpload(http, result.cutout.id);
        throw new MissingSubjectError(`The cutout of ${imageRef} is almost fully transparent`);
      }
      const layer = findLayer(editor.getState().document, layerId);
      if (
        !signal.aborted &&
        layer?.type === 'image' &&
        result?.sourceRefs.includes(layer.imageRef)
      ) {
        editor.edit(document => setEditedImage(document, layerId, getUploadSource(result.cutout)));
      }
    },
    onError(error) {
      const { activeToolId, selectedLayerIds } = editor.getState();
      if (activeToolId !== 'removeBackground' || selectedLayerIds[0] !== layerId) {
        showToast({ tone: 'danger', message: describeError(error) });
      }
    },
  });

  const attempts = useMutationState({ filters: { mutationKey } });
  const { status, error, variables } = attempts[attempts.length - 1] ?? {};
  return {
    isRunning: status === 'pending',
    errorMessage: error && describeError(error),
    startRemoval: () => mutation.mutate(new AbortController()),
    cancelRemoval: () => (variables as AbortController).abort(),
  };
}
