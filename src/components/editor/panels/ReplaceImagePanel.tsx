import { useSelectedLayer } from '@/contexts/EditorContext';
import { ImagesPanel } from './ImagesPanel';

export function ReplaceImagePanel() {
  return <ImagesPanel replaceLayerId={useSelectedLayer('image')?.id} />;
}
