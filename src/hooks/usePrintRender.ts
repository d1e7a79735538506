import type { DesignDocument, SizeMm } from '@surimono/document';
import { useEffect, useState } from 'react';
import { useDesignRenderer } from '@/contexts/DesignRendererContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAttemptCount } from './useAttemptCount';

interface RenderState {
  document: DesignDocument;
  progress: number;
  /** The local reference of the finished file. */
  renderRef?: string;
  error?: unknown;
}

/**
 * Renders the production file of `document` and stores it for upload. The file that is shown for
 * approval is the one that is sent; it is deleted when superseded, unless a cart line has queued it.
 */
export function usePrintRender(document: DesignDocument, { w, h }: SizeMm) {
  const renderer = useDesignRenderer();
  const { uploads, outbox } = useWorkspace();
  const [state, setState] = useState<RenderState>();
  const [attemptCount, retry] = useAttemptCount();

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const reportState = (fields: Omit<RenderState, 'document'>) =>
      signal.aborted || setState({ document, ...fields });

    async function storeRender() {
      reportState({ progress: 0 });
      try {
        const { bytes } = await renderer.renderPrint(
          document,
          { w, h },
          {
            signal,
            onProgress: progress => reportState({ progress }),
          },
        );
        const renderRef = await uploads.addFile(bytes, 'printRender');
        reportState({ progress: 1, renderRef });
        return renderRef;
      } catch (error) {
        reportState({ progress: 0, error });
        return null;
      }
    }

    async function discardRender(renderRef: string | null) {
      if (
        renderRef &&
        !outbox.store.getState().some(entry => entry.mediaRefs.includes(renderRef))
      ) {
        // A file that cannot be removed now is removed when the workspace next opens.
        await Promise.allSettled([uploads.removeFiles([renderRef])]);
      }
    }

    const storedRender = storeRender();
    return () => {
      controller.abort();
      void storedRender.then(discardRender);
    };
  }, [renderer, uploads, outbox, document, w, h, attemptCount]);

  const currentState = state?.document === document ? state : undefined;
  return {
    progress: currentState?.progress ?? 0,
    renderRef: currentState?.renderRef,
    error: currentState?.error,
    retry,
  };
}

export type PrintRender = ReturnType<typeof usePrintRender>;
