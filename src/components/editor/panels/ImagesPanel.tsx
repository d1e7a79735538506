import { useEditor } from '@/contexts/EditorContext';
import { PanelScrollView } from '../controls/PanelScrollView';
import { ImageSourceOptions } from './ImageSourceOptions';

export function ImagesPanel({ replaceLayerId }: { replaceLayerId?: string }) {
  const editor = useEditor();
  return (
    <PanelScrollView>
      <ImageSourceOptions replaceLayerId={replaceLayerId} onFinish={() => editor.closeTool()} />
    </PanelScrollView>
  );
}
