import { useSelectedLayer } from '@/contexts/EditorContext';
import { ImageEffectsPanel } from './ImageEffectsPanel';
import { TextEffectsPanel } from './TextEffectsPanel';

export function EffectsPanel() {
  const layer = useSelectedLayer();
  if (layer?.type === 'text') {
    return <TextEffectsPanel key={layer.id} layer={layer} />;
  }
  return layer?.type === 'image' ? <ImageEffectsPanel key={layer.id} layer={layer} /> : null;
}
