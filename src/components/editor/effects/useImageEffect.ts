import type { ImageEffectParameters } from '@surimono/document';
import { useEditor, useSelectedLayer } from '@/contexts/EditorContext';

/** Returns the effect parameters of the selected image, and a function that changes some of them. */
export function useImageEffect() {
  const editor = useEditor();
  const layer = useSelectedLayer('image');
  const parameters = layer?.imageEffectParameters;
  function changeParameters(fields: Partial<ImageEffectParameters>) {
    if (layer) {
      editor.updateLayer(layer.id, {
        imageEffectParameters: { ...layer.imageEffectParameters, ...fields },
      });
    }
  }
  return [parameters, changeParameters] as const;
}
