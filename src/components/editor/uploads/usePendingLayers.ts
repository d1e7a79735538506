import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useEditorState } from '@/contexts/EditorContext';
import { useWorkspace } from '@/contexts/WorkspaceContext';

/** Returns the layers whose file the server has refused, or has yet to convert. */
export function usePendingLayers() {
  const entries = useStore(useWorkspace().uploads.store).filter(
    entry => !entry.upload && (entry.needsConversion || entry.refusal),
  );
  const entriesByRef = new Map(entries.map(entry => [entry.localRef, entry]));
  const layers = useEditorState(
    useShallow(({ document }) =>
      document.layers
        .filter(layer => layer.type === 'image')
        .filter(layer => entriesByRef.has(layer.imageRef)),
    ),
  );
  return layers.map(layer => ({ layer, entry: entriesByRef.get(layer.imageRef)! }));
}

export type PendingLayer = ReturnType<typeof usePendingLayers>[number];
