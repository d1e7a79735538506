import { groupLayers, isGrouped, ungroupLayers } from '@surimono/document';
import { canBeBackdrop, convertToBackdrop, listSelectedLayers } from '@surimono/editor';
import BringToFront from 'lucide-react-native/icons/bring-to-front';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import Group from 'lucide-react-native/icons/group';
import SendToBack from 'lucide-react-native/icons/send-to-back';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import Ungroup from 'lucide-react-native/icons/ungroup';
import Wallpaper from 'lucide-react-native/icons/wallpaper';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { MenuSheet, type MenuItem } from '@/components/common/MenuSheet';
import { useEditor, useEditorState } from '@/contexts/EditorContext';
import { useLayerName } from '@/hooks/useLayerName';

/** The less frequent actions on the selection. */
export function SelectionMenu(sheetProps: { visible: boolean; onClose(): void }) {
  const { t } = useTranslation();
  const editor = useEditor();
  const getLayerName = useLayerName();
  const { count, isGroup, layerName, backdropId } = useEditorState(
    useShallow(state => {
      const layers = listSelectedLayers(state);
      const layer = layers.length === 1 ? layers[0] : undefined;
      return {
        count: layers.length,
        isGroup: isGrouped(layers),
        layerName: layer && getLayerName(layer),
        backdropId: layer && canBeBackdrop(layer) ? layer.id : null,
      };
    }),
  );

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
  if (count > 1) {
    items.unshift({
      label: t(isGroup ? 'editor.selection.ungroup' : 'editor.selection.group'),
      icon: isGroup ? Ungroup : Group,
      onPress() {
        editor.editSelection(isGroup ? ungroupLayers : groupLayers);
        editor.setMultiSelecting(false);
      },
    });
  }
  if (backdropId) {
    items.unshift({
      label: t('editor.selection.setAsBackground'),
      icon: Wallpaper,
      onPress() {
        editor.edit(document => convertToBackdrop(document, backdropId, editor.bleedPx));
        editor.clearSelection();
      },
    });
  }

  return (
    <MenuSheet
      {...sheetProps}
      title={layerName ?? t('editor.selection.count', { count })}
      items={items}
    />
  );
}
