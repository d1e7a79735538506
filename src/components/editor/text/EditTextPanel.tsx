import { useSelectedLayer } from '@/contexts/EditorContext';
import { PanelScrollView } from '../controls/PanelScrollView';
import { LayerTextInput } from './LayerTextInput';

export function EditTextPanel() {
  const layer = useSelectedLayer('text');
  return (
    <PanelScrollView>{layer && <LayerTextInput key={layer.id} layer={layer} />}</PanelScrollView>
  );
}
