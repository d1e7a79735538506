import { useCallback, useEffect, useRef } from 'react';
import { useEditor, useEditorDesign, useEditorState } from '@/contexts/EditorContext';
import { usePrintCheck } from '@/hooks/usePrintCheck';

/** Checks the open design `debounceMs` after its last edit, and never while the canvas is touched. */
export function useEditorPrintCheck(debounceMs: number) {
  const editor = useEditor();
  const { product, variant } = useEditorDesign();
  const document = useEditorState(state => product && (state.transactionBase ?? state.document));
  const lastEditMsRef = useRef(Date.now());
  useEffect(
    () =>
      editor.store.subscribe((state, previousState) => {
        if (state.document !== previousState.document) {
          lastEditMsRef.current = Date.now();
        }
      }),
    [editor],
  );
  const isPaused = useCallback(
    () => editor.isTouched || Date.now() - lastEditMsRef.current < debounceMs,
    [editor, debounceMs],
  );
  return usePrintCheck({ document, product, variant, isPaused });
}
