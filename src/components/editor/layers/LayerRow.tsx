import { getMaskSourceId, listMaskTargets, reorderLayers, type Layer } from '@surimono/document';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Touchable } from '@/components/common/Touchable';
import { useEditor, useEditorState } from '@/contexts/EditorContext';
import { useLayerName } from '@/hooks/useLayerName';
import { createThemedStyles, getToneTint, radii, spacing, TOUCH_TARGET_SIZE } from '@/theme';
import { LayerSummary } from './LayerSummary';

export const LayerRow = memo(({ layer }: { layer: Layer }) => {
  const { id, hidden, locked } = layer;
  const { t } = useTranslation();
  const styles = useStyles();
  const editor = useEditor();
  const startDrag = useReorderableDrag();
  const name = useLayerName()(layer);
  const isSelected = useEditorState(state => state.selectedLayerIds.includes(id));
  const isMaskSource = useEditorState(state => listMaskTargets(state.document, id).length > 0);
  const maskRole = isMaskSource ? 'maskSource' : getMaskSourceId(layer) && 'maskTarget';
  const role = maskRole || (layer.groupId && 'grouped');
  // This gesture never activates: it starts the drag on touch, and the list's own pan follows it.
  const dragHandleGesture = Gesture.Pan()
    .runOnJS(true)
    .manualActivation(true)
    .onBegin(() => startDrag());

  function moveLayer(direction: 1 | -1) {
    editor.edit(document =>
      reorderLayers(document, [id], document.layers.indexOf(layer) + direction),
    );
  }

  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      <GestureDetector gesture={dragHandleGesture}>
        <View role="img" aria-label={t('editor.layers.reorder', { name })} style={styles.grip}>
          <Icon icon={GripVertical} tone="muted" />
        </View>
      </GestureDetector>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={name}
        accessibilityActions={[
          { name: 'forward', label: t('editor.position.forward') },
          { name: 'backward', label: t('editor.position.backward') },
        ]}
        onAccessibilityAction={event =>
          moveLayer(event.nativeEvent.actionName === 'forward' ? 1 : -1)
        }
        onPress={() => editor.pickLayers([id])}
        style={styles.summary}
      >
        <LayerSummary
          layer={layer}
          title={name}
          description={role ? t(`editor.layers.${role}`) : undefined}
          isDimmed={hidden}
        />
      </Touchable>
      <IconButton
        icon={hidden ? EyeOff : Eye}
        iconSize={20}
        tone={hidden ? 'accent' : 'muted'}
        label={t(hidden ? 'editor.layers.show' : 'editor.layers.hide', { name })}
        onPress={() => editor.updateLayer(id, { hidden: !hidden })}
      />
      <IconButton
        icon={locked ? Lock : LockOpen}
        iconSize={20}
        tone={locked ? 'accent' : 'muted'}
        label={t(locked ? 'editor.layers.unlock' : 'editor.layers.lock', { name })}
        onPress={() => editor.updateLayer(id, { locked: !locked })}
      />
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceCard,
  },
  selected: { backgroundColor: getToneTint(colors, 'accent') },
  grip: {
    width: TOUCH_TARGET_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  summary: { flex: 1, flexDirection: 'row' },
}));
