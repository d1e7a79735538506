import { BLEED_MM, convertMmToPx } from '@surimono/document';
import { Editor } from '@surimono/editor';
import { useEffect, useEffectEvent, useState } from 'react';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAttemptCount } from './useAttemptCount';
import { useFontRegistry } from './useFontRegistry';
import { useShowError } from './useShowError';
import { useSyncEvent } from './useSyncEvent';

/** Opens a design on this device for editing, and writes every change to its draft. */
export function useOpenDesign(designId: string) {
  const { designs, uploads } = useWorkspace();
  const fonts = useFontRegistry();
  const reportError = useEffectEvent(useShowError());
  const [attemptCount, retry] = useAttemptCount();
  const [result, setResult] = useState<{ designId: string; editor?: Editor; error?: unknown }>();
  const { editor, error } = result?.designId === designId ? result : {};

  useEffect(() => {
    let isOpen = true;
    let unsubscribe: (() => void) | undefined;
    const unlock = designs.lockDesign(designId);
    designs.readDesign(designId).then(
      ({ draft, document }) => {
        if (!isOpen) {
          return;
        }
        const openedEditor = new Editor({
          document: uploads.replaceUploadedRefs(document),
          fonts,
          bleedPx: draft.variantId ? convertMmToPx(BLEED_MM) : 0,
          onError: editError => reportError(editError),
        });
        unsubscribe = openedEditor.store.subscribe((state, previousState) => {
          if (state.document !== previousState.document) {
            designs.updateDesign(designId, { document: state.document });
          }
        });
        setResult({ designId, editor: openedEditor });
      },
      readError => {
        // Lets a sync replace a damaged document before the member retries.
        unlock();
        if (isOpen) {
          setResult({ designId, error: readError });
        }
      },
    );
    return () => {
      isOpen = false;
      // A panel may make a last edit as it unmounts, which happens after this cleanup.
      void Promise.resolve().then(() => {
        unsubscribe?.();
        unlock();
      });
    };
  }, [designs, uploads, fonts, designId, attemptCount]);

  useSyncEvent(event => {
    if (event.type === 'uploadCompleted') {
      editor?.amendHistory(document => uploads.replaceUploadedRefs(document));
    }
  });

  return { editor, error, retry };
}
