import { useEditor } from '@/contexts/EditorContext';
import { UploadLibrary } from '../uploads/UploadLibrary';
import { ImageSourceOptions } from './ImageSourceOptions';

export function ImagesPanel({ replaceLayerId }: { replaceLayerId?: string }) {
  const editor = useEditor();
  return (
    <UploadLibrary
      header={
        <ImageSourceOptions replaceLayerId={replaceLayerId} onFinish={() => editor.closeTool()} />
      }
      onChoose={image => editor.insertOrReplaceImage(image, replaceLayerId) && editor.closeTool()}
    />
  );
}
