import { listSelectedLayers } from '@surimono/editor';
import Check from 'lucide-react-native/icons/check';
import { useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShallow } from 'zustand/react/shallow';
import { IconButton } from '@/components/common/IconButton';
import { useEditor, useEditorDesign, useEditorState } from '@/contexts/EditorContext';
import { useLayoutWidth } from '@/hooks/useLayoutWidth';
import { createThemedStyles, spacing } from '@/theme';
import { OverflowCue } from './OverflowCue';
import { ToolButton } from './ToolButton';
import type { EditorTool } from './tools/editorTool';
import { listPermanentTools, listSelectionTools } from './tools/toolRegistry';

interface ToolbarProps {
  /** The selected ids, joined. The toolbar scrolls back to its start when they change. */
  selectionKey: string;
  /** A collapsed toolbar stays mounted, to keep its scroll position while a panel is open. */
  isCollapsed: boolean;
}

/** The scrolling row of tools: first those for the selection, then the rest. */
export function Toolbar({ selectionKey, isCollapsed }: ToolbarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const editor = useEditor();
  const insets = useSafeAreaInsets();
  const isMultiSelecting = useEditorState(state => state.isMultiSelecting);
  const design = useEditorDesign();
  const selectionTools = useEditorState(
    useShallow(state => listSelectionTools(listSelectedLayers(state), design)),
  );
  const otherTools = listPermanentTools(design).filter(tool => !selectionTools.includes(tool));
  const renderTool = (tool: EditorTool) => <ToolButton key={tool.id} tool={tool} />;
  const scrollRef = useRef<ScrollView>(null);
  const scrolledKeyRef = useRef(selectionKey);
  const [visibleWidth, handleLayout] = useLayoutWidth();
  const [contentWidth, setContentWidth] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);

  useLayoutEffect(() => {
    if (!isCollapsed && scrolledKeyRef.current !== selectionKey) {
      scrolledKeyRef.current = selectionKey;
      scrollRef.current?.scrollTo({ x: 0, animated: false });
    }
  }, [isCollapsed, selectionKey]);

  return (
    <View
      role="toolbar"
      aria-label={t('editor.tools.label')}
      style={[styles.bar, { paddingBottom: insets.bottom }, isCollapsed && styles.collapsed]}
    >
      <View style={styles.scrollArea}>
        <ScrollView
          ref={scrollRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={100}
          onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.x > spacing.sm)}
          onLayout={handleLayout}
          onContentSizeChange={width => setContentWidth(width)}
          contentContainerStyle={styles.tools}
        >
          {selectionTools.map(renderTool)}
          {selectionTools.length > 0 && <View style={styles.separator} />}
          {otherTools.map(renderTool)}
        </ScrollView>
        {!isScrolled && contentWidth > visibleWidth + 1 && <OverflowCue />}
      </View>
      {(selectionKey !== '' || isMultiSelecting) && (
        <IconButton
          icon={Check}
          variant="tonal"
          label={t('editor.selection.deselect')}
          onPress={() => editor.clearSelection()}
          style={styles.deselect}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.surfaceCard },
  scrollArea: { flex: 1 },
  collapsed: { display: 'none' },
  tools: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
  separator: {
    width: 1,
    height: 36,
    marginHorizontal: spacing.xs,
    backgroundColor: `${colors.textMuted}55`,
  },
  deselect: { marginHorizontal: spacing.sm },
}));
