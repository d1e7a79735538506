import type { ImageSource } from '@surimono/document';
import type { ArtworkSource } from '@surimono/editor';
import { EditorScreen } from '@/screens/EditorScreen';
import type { ScreenList } from '../routes';

export type EditorRoutes = {
  Editor: {
    designId: string;
    /** The tool whose panel to open. */
    toolId?: 'quickEdit' | 'printCheck';
    pickedImage?: { image: ImageSource; replaceLayerId?: string };
    pickedArtwork?: ArtworkSource;
  };
};

export const editorScreens: ScreenList<EditorRoutes> = {
  // The iOS back swipe would take drags that start near the left edge of the canvas.
  Editor: { component: EditorScreen, options: { gestureEnabled: false } },
};
