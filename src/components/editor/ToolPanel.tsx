import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/common/Button';
import { ThemedText } from '@/components/common/ThemedText';
import { useEditor } from '@/contexts/EditorContext';
import { createThemedStyles, MAX_CONTENT_WIDTH, radii, spacing } from '@/theme';
import type { EditorTool } from './tools/editorTool';

interface ToolPanelProps {
  tool: EditorTool;
  isKeyboardVisible: boolean;
}

/** The frame of a tool's panel. It takes space from the canvas instead of covering it. */
export function ToolPanel({ tool, isKeyboardVisible }: ToolPanelProps) {
  const { Panel, PanelHeaderAction, panelHeight } = tool;
  const { t } = useTranslation();
  const styles = useStyles();
  const editor = useEditor();
  const insets = useSafeAreaInsets();
  const title = tool.getLabel(t);
  // Percentages are of the space above the keyboard.
  const maxHeight = isKeyboardVisible ? '52%' : '40%';
  const height = panelHeight === 'full' ? maxHeight : undefined;
  const paddingBottom = isKeyboardVisible ? 0 : insets.bottom;
  return (
    <View
      role="region"
      aria-label={title}
      style={[styles.panel, { height, maxHeight, paddingBottom }]}
    >
      <View style={styles.header}>
        <ThemedText role="heading" bold numberOfLines={1} style={styles.title}>
          {title}
        </ThemedText>
        {PanelHeaderAction && <PanelHeaderAction />}
        <Button
          compact
          variant="plain"
          label={t('common.done')}
          onPress={() => editor.closeTool()}
        />
      </View>
      <View style={styles.body}>{Panel && <Panel />}</View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surfaceCard,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
  body: { flexGrow: 1, flexShrink: 1 },
}));
