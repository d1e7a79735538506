import type { DesignDocument, Layer } from '@surimono/document';
import type { EditorDesign } from '@/contexts/EditorContext';
import { backgroundRemovalTools } from './backgroundRemovalTools';
import { catalogTools } from './catalogTools';
import { designTools } from './designTools';
import { TOOL_ORDER, type EditorTool, type ToolSelection } from './editorTool';
import { effectTools } from './effectTools';
import { layerTools } from './layerTools';
import { printTools } from './printTools';
import { textTools } from './textTools';

const TOOLS = [
  ...backgroundRemovalTools,
  ...catalogTools,
  ...designTools,
  ...effectTools,
  ...layerTools,
  ...printTools,
  ...textTools,
].sort((first, second) => TOOL_ORDER.indexOf(first.id) - TOOL_ORDER.indexOf(second.id));

export function findTool(toolId: string | null): EditorTool | undefined {
  return TOOLS.find(tool => tool.id === toolId);
}

/** Tests whether `tool` can work on the design with this selection. */
export function isToolApplicable(tool: EditorTool, selection: ToolSelection): boolean {
  const { layer, layers } = selection;
  const hasEditableSelection = layers.length > 0 && layers.every(({ locked }) => !locked);
  const hasLayerType = !tool.layerTypes || tool.layerTypes.some(type => type === layer?.type);
  return (
    (tool.scope === 'design' || (hasEditableSelection && hasLayerType)) &&
    (tool.isAvailable?.(selection) ?? true)
  );
}

/** Returns the topmost visible layer that `tool` could work on. */
export function findToolTarget(
  tool: EditorTool,
  document: DesignDocument,
  design: EditorDesign,
): Layer | undefined {
  return [...document.layers]
    .reverse()
    .find(layer => !layer.hidden && isToolApplicable(tool, { layer, layers: [layer], design }));
}

/** Splits the toolbar's tools into those that work on the selection and the rest. */
export function groupToolbarTools(selection: ToolSelection) {
  const selectionTools: EditorTool[] = [];
  const otherTools: EditorTool[] = [];
  for (const tool of TOOLS.filter(({ isHiddenFromToolbar }) => !isHiddenFromToolbar)) {
    const isApplicable = isToolApplicable(tool, selection);
    if (isApplicable && tool.scope === 'selection') {
      selectionTools.push(tool);
    } else if (isApplicable || tool.layerTypes) {
      otherTools.push(tool);
    }
  }
  return { selectionTools, otherTools };
}
