import type { Fill } from '@surimono/document';
import { useEditor, useEditorState } from '@/contexts/EditorContext';
import { FillEditor } from '../controls/FillEditor';
import { PanelScrollView } from '../controls/PanelScrollView';

export function BackgroundPanel() {
  const editor = useEditor();
  const fill = useEditorState(state => state.document.background);
  const setBackground = (background: Fill | null) =>
    editor.edit(document => ({ ...document, background }));
  return (
    <PanelScrollView>
      <FillEditor fill={fill} onChange={setBackground} onClear={() => setBackground(null)} />
    </PanelScrollView>
  );
}
