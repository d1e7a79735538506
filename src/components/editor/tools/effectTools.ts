import type { EditorTool } from './editorTool';

export const effectTools: EditorTool[] = [];
