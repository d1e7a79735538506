import type { EditorTool } from './editorTool';

export const backgroundRemovalTools: EditorTool[] = [];
