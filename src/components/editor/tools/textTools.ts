import type { EditorTool } from './editorTool';

export const textTools: EditorTool[] = [];
