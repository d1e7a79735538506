import { listSelectedLayers } from '@surimono/editor';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { ThemedText } from '@/components/common/ThemedText';
import { Touchable } from '@/components/common/Touchable';
import { useEditor, useEditorDesign } from '@/contexts/EditorContext';
import { useShowToast } from '@/contexts/ToastContext';
import { useAppNavigation } from '@/navigation/routes';
import { spacing } from '@/theme';
import type { EditorTool } from './tools/editorTool';
import { findToolTarget, isToolApplicable } from './tools/toolRegistry';

export const ToolButton = memo(({ tool }: { tool: EditorTool }) => {
  const { t } = useTranslation();
  const editor = useEditor();
  const design = useEditorDesign();
  const navigation = useAppNavigation();
  const showToast = useShowToast();

  function runTool() {
    if (!isToolApplicable(tool, listSelectedLayers(editor.getState()), design)) {
      const target = findToolTarget(tool, editor.getState().document, design);
      if (!target) {
        showToast({
          tone: 'info',
          message: tool.getEmptyMessage?.(t) ?? t('editor.canvas.emptyHint'),
        });
        return;
      }
      editor.setMultiSelecting(false);
      editor.select([target.id]);
    }
    if (tool.onPress) {
      tool.onPress({ editor, navigation, design, t });
    } else {
      editor.openTool(tool.id);
    }
  }

  return (
    <Touchable
      aria-label={(tool.getDescription ?? tool.getLabel)(t)}
      onPress={runTool}
      style={styles.button}
    >
      <Icon icon={tool.icon} size={22} />
      <ThemedText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.4}>
        {tool.getLabel(t)}
      </ThemedText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    minWidth: 60,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
});
