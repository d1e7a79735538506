import { useSelectedLayer } from '@/contexts/EditorContext';
import { PanelScrollView } from '../controls/PanelScrollView';
import { BackgroundRemovalControls } from './BackgroundRemovalControls';

export function BackgroundRemovalPanel() {
  const layer = useSelectedLayer('image');
  return <PanelScrollView>{layer && <BackgroundRemovalControls layer={layer} />}</PanelScrollView>;
}
