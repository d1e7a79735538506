import type { DesignDocument, Layer } from '@surimono/document';
import type { EditorDesign } from '@/contexts/EditorContext';
import { backgroundRemovalTools } from './backgroundRemovalTools';
import { catalogTools } from './catalogTools';
import { designTools } from './designTools';
import { TOOL_ORDER, type EditorTool } from './editorTool';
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

/** Tests whether `tool` can work on `design` while `layers` are selected. */
export function isToolApplicable(tool: EditorTool, layers: Layer[], design: EditorDesign): boolean {
  const layer = layers.length === 1 ? layers[0] : undefined;
  const hasEditableSelection = layers.length > 0 && layers.every(({ locked }) => !locked);
  const hasLayerType = !tool.layerTypes || tool.layerTypes.some(type => type === layer?.type);
  return (
    (tool.scope === 'design' || (hasEditableSelection && hasLayerType)) &&
    (tool.isAvailable?.({ layer, layers, design }) ?? true)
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
    .find(layer => !layer.hidden && isToolApplicable(tool, [layer], design));
}

/** Returns the tools that work on the selected `layers`. */
export function listSelectionTools(layers: Layer[], design: EditorDesign): EditorTool[] {
  return TOOLS.filter(tool => tool.scope === 'selection' && isToolApplicable(tool, layers, design));
}

/** Returns the tools that the toolbar shows whatever is selected. */
export function listPermanentTools(design: EditorDesign): EditorTool[] {
  return TOOLS.filter(
    tool => !tool.isHiddenFromToolbar && (tool.layerTypes || isToolApplicable(tool, [], design)),
  );
}
