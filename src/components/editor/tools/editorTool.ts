import type { Layer, LayerType } from '@surimono/document';
import type { Editor } from '@surimono/editor';
import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';
import type { EditorDesign } from '@/contexts/EditorContext';
import type { AppNavigation } from '@/navigation/routes';

/** The order of the toolbar, within the tools for the selection and within the rest. */
export const TOOL_ORDER = [
  'text',
  'editText',
  'fonts',
  'qrCode',
  'color',
  'textFormat',
  'replaceImage',
  'crop',
  'pattern',
  'shapeStyle',
  'images',
  'illustrations',
  'productColor',
  'preview3d',
  'shapes',
  'background',
  'effects',
  'adjust',
  'removeBackground',
  'cleanUp',
  'mask',
  'position',
  'opacity',
  'printCheck',
  'quickEdit',
  'rename',
  'reuse',
  'layers',
] as const;

export type ToolId = (typeof TOOL_ORDER)[number];

export interface ToolSelection {
  /** The selected layer, when there is exactly one. */
  layer: Layer | undefined;
  layers: Layer[];
  design: EditorDesign;
}

export interface ToolPressContext {
  editor: Editor;
  navigation: AppNavigation;
  design: EditorDesign;
  t: TFunction;
}

export interface EditorTool {
  id: ToolId;
  icon: LucideIcon;
  getLabel(t: TFunction): string;
  /** Read by screen readers in place of a label that is too short to explain the tool. */
  getDescription?(t: TFunction): string;
  /** A `selection` tool needs an unlocked selection, and closes when it stops applying. */
  scope: 'design' | 'selection';
  /**
   * Limits a `selection` tool to one layer of these types, and keeps it in the toolbar at all
   * times: a press selects the topmost such layer, or shows `getEmptyMessage` if there is none.
   */
  layerTypes?: readonly LayerType[];
  getEmptyMessage?(t: TFunction): string;
  isAvailable?(selection: ToolSelection): boolean;
  /** The tool is opened from elsewhere in the editor. */
  isHiddenFromToolbar?: boolean;
  /** Runs instead of opening `Panel`. */
  onPress?(context: ToolPressContext): void;
  Panel?: ComponentType;
  /** Shown in the panel's header, beside Done. */
  PanelHeaderAction?: ComponentType;
  /** `content` panels are as tall as their content, up to the height that `full` ones have. */
  panelHeight?: 'content' | 'full';
}
