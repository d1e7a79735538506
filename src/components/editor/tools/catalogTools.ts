import type { EditorTool } from './editorTool';

export const catalogTools: EditorTool[] = [];
