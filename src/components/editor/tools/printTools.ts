import type { EditorTool } from './editorTool';

export const printTools: EditorTool[] = [];
