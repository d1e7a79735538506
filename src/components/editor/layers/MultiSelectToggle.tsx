import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/common/Chip';
import { useEditor, useEditorState } from '@/contexts/EditorContext';

export function MultiSelectToggle() {
  const { t } = useTranslation();
  const editor = useEditor();
  const isMultiSelecting = useEditorState(state => state.isMultiSelecting);
  const hasSeveralLayers = useEditorState(state => state.document.layers.length > 1);
  return hasSeveralLayers ? (
    <Chip
      label={t('editor.selection.selectMultiple')}
      selected={isMultiSelecting}
      onPress={() => editor.setMultiSelecting(!isMultiSelecting)}
    />
  ) : null;
}
