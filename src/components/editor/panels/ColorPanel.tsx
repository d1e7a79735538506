import { listMaskTargets } from '@surimono/document';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { useEditorState, useSelectedLayer } from '@/contexts/EditorContext';
import { PanelScrollView } from '../controls/PanelScrollView';
import { LayerColorEditor } from './LayerColorEditor';

/** For a mask source that shows a gradient, this edits the gradient, which is the color seen. */
export function ColorPanel() {
  const { t } = useTranslation();
  const selectedLayer = useSelectedLayer();
  const content = useEditorState(
    ({ document }) => selectedLayer && listMaskTargets(document, selectedLayer.id).pop(),
  );
  const layer = content?.type === 'gradient' && !content.locked ? content : selectedLayer;
  return (
    <PanelScrollView>
      {content && content !== layer && <Notice message={t('editor.mask.colorHidden')} />}
      {layer && layer.type !== 'image' && <LayerColorEditor layer={layer} />}
    </PanelScrollView>
  );
}
