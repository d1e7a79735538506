import { listSelectedLayers } from '@surimono/editor';
import { useEffect } from 'react';
import { useEditor, useEditorDesign, useEditorState } from '@/contexts/EditorContext';
import { Toolbar } from './Toolbar';
import { ToolPanel } from './ToolPanel';
import { findTool, isToolApplicable } from './tools/toolRegistry';

/** The open tool's panel, or else the toolbar. */
export function ToolArea({ isKeyboardVisible }: { isKeyboardVisible: boolean }) {
  const editor = useEditor();
  const design = useEditorDesign();
  const activeToolId = useEditorState(state => state.activeToolId);
  const selectionKey = useEditorState(state => state.selectedLayerIds.join());
  const openTool = useEditorState(state => {
    const tool = findTool(state.activeToolId);
    return tool?.Panel && isToolApplicable(tool, listSelectedLayers(state), design) ? tool : null;
  });

  useEffect(() => {
    if (activeToolId !== null && !openTool) {
      editor.closeTool();
    }
  }, [editor, activeToolId, openTool]);

  return (
    <>
      {openTool && (
        <ToolPanel
          key={`${openTool.id}:${openTool.scope === 'selection' ? selectionKey : ''}`}
          tool={openTool}
          isKeyboardVisible={isKeyboardVisible}
        />
      )}
      <Toolbar selectionKey={selectionKey} isCollapsed={openTool !== null} />
    </>
  );
}
