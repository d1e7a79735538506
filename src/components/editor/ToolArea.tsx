import { useEffect } from 'react';
import {
  useEditor,
  useEditorDesign,
  useEditorState,
  useSelectedLayers,
} from '@/contexts/EditorContext';
import { Toolbar } from './Toolbar';
import { ToolPanel } from './ToolPanel';
import { findTool, isToolApplicable } from './tools/toolRegistry';

/** The open tool's panel, or else the toolbar. */
export function ToolArea({ isKeyboardVisible }: { isKeyboardVisible: boolean }) {
  const editor = useEditor();
  const design = useEditorDesign();
  const layers = useSelectedLayers();
  const activeToolId = useEditorState(state => state.activeToolId);
  const selection = { layers, layer: layers.length === 1 ? layers[0] : undefined, design };
  const selectionKey = layers.map(layer => layer.id).join();
  const tool = findTool(activeToolId);
  const isOpen = tool?.Panel !== undefined && isToolApplicable(tool, selection);

  useEffect(() => {
    if (activeToolId !== null && !isOpen) {
      editor.closeTool();
    }
  }, [editor, activeToolId, isOpen]);

  return (
    <>
      {isOpen && (
        <ToolPanel
          key={tool.scope === 'selection' ? `${tool.id}:${selectionKey}` : tool.id}
          tool={tool}
          isKeyboardVisible={isKeyboardVisible}
        />
      )}
      <Toolbar selection={selection} selectionKey={selectionKey} isCollapsed={isOpen} />
    </>
  );
}
