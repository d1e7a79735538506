import { canBeBackdrop, convertToBackdrop } from '@surimono/editor';
import BringToFront from 'lucide-react-native/icons/bring-to-front';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import SendToBack from 'lucide-react-native/icons/send-to-back';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import Wallpaper from 'lucide-react-native/icons/wallpaper';
import { useTranslation } from 'react-i18next';
import { MenuSheet, type MenuItem } from '@/components/common/MenuSheet';
import { useEditor, useSelectedLayer, useSelectedLayers } from '@/contexts/EditorContext';
import { useLayerName } from '@/hooks/useLayerName';

/** The less frequent actions on the selection. */
export function SelectionMenu(sheetProps: { visible: boolean; onClose(): void }) {
  const { t } = useTranslation();
  const editor = useEditor();
  const layer = useSelectedLayer();
  const count = useSelectedLayers().length;
  const getLayerName = useLayerName();

  function selectAllLayers() {
    const { layers } = editor.getState().document;
    editor.select(layers.filter(({ locked, hidden }) => !locked && !hidden).map(({ id }) => id));
    editor.setMultiSelecting(true);
  }

  const items: MenuItem[] = [
    {
      label: t('editor.position.front'),
      icon: BringToFront,
      onPress: () => editor.reorderSelection('front'),
    },
    {
      label: t('editor.position.back'),
      icon: SendToBack,
      onPress: () => editor.reorderSelection('back'),
    },
    {
      label: t('editor.selection.selectMultiple'),
      icon: CopyCheck,
      onPress: () => editor.setMultiSelecting(true),
    },
    { label: t('editor.selection.selectAll'), icon: SquareDashed, onPress: selectAllLayers },
  ];
  if (layer && canBeBackdrop(layer)) {
    items.unshift({
      label: t('editor.selection.setAsBackground'),
      icon: Wallpaper,
      onPress() {
        editor.edit(document => convertToBackdrop(document, layer.id, editor.bleedPx));
        editor.clearSelection();
      },
    });
  }

  return (
    <MenuSheet
      {...sheetProps}
      title={layer ? getLayerName(layer) : t('editor.selection.count', { count })}
      items={items}
    />
  );
}
