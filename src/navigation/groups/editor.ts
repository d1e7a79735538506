import type { ImageSource } from '@surimono/document';
import type { ScreenList } from '../routes';

export type EditorRoutes = {
  Editor: {
    designId: string;
    quickEdit?: boolean;
    pickedImage?: { image: ImageSource; replaceLayerId?: string };
  };
};

export const editorScreens: ScreenList<EditorRoutes> = {};
