import { useSelectedLayer } from '@/contexts/EditorContext';
import { FontPicker } from './FontPicker';

export function FontPanel() {
  const layer = useSelectedLayer('text');
  return layer ? <FontPicker key={layer.id} layer={layer} /> : null;
}
