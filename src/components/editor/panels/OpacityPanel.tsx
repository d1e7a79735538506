import { listMaskTargets, patchLayer } from '@surimono/document';
import { listSelectedLayers } from '@surimono/editor';
import { useTranslation } from 'react-i18next';
import { useEditor, useEditorState } from '@/contexts/EditorContext';
import { PanelScrollView } from '../controls/PanelScrollView';
import { PanelSlider } from '../controls/PanelSlider';
import { formatPercent } from '../controls/valueFormats';

/** A mask source is not drawn, so its opacity is that of the content that it shapes. */
export function OpacityPanel() {
  const { t } = useTranslation();
  const editor = useEditor();
  const value = useEditorState(state => {
    const [layer] = listSelectedLayers(state);
    return layer ? (listMaskTargets(state.document, layer.id)[0] ?? layer).opacity : 1;
  });
  return (
    <PanelScrollView>
      <PanelSlider
        label={t('editor.tools.opacity')}
        value={value}
        minimum={0}
        maximum={1}
        formatValue={formatPercent}
        onChange={opacity => editor.transformSelection(layer => patchLayer(layer, { opacity }))}
      />
    </PanelScrollView>
  );
}
