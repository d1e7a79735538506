import { useSelectedLayer } from '@/contexts/EditorContext';
import { ImageEffectsPanel } from './ImageEffectsPanel';
import { TextEffectsPanel } from './TextEffectsPanel';

export function EffectsPanel() {
  const textLayer = useSelectedLayer('text');
  return textLayer ? <TextEffectsPanel layer={textLayer} /> : <ImageEffectsPanel />;
}
