import { useEffect } from 'react';
import { ErrorView } from '@/components/common/ErrorView';
import { Screen } from '@/components/common/Screen';
import { EditorLayout } from '@/components/editor/EditorLayout';
import { EditorSkeleton } from '@/components/editor/EditorSkeleton';
import { EditorContext, EditorDesignContext } from '@/contexts/EditorContext';
import { useDesignDetails } from '@/hooks/useDesignDetails';
import { useOpenDesign } from '@/hooks/useOpenDesign';
import type { ScreenProps } from '@/navigation/routes';

export function EditorScreen({ route, navigation }: ScreenProps<'Editor'>) {
  const { designId, quickEdit, pickedImage, pickedArtwork } = route.params;
  const { editor, error, retry } = useOpenDesign(designId);
  const design = useDesignDetails(designId);

  // These parameters are requests, which are cleared once they have been carried out.
  useEffect(() => {
    if (editor && quickEdit) {
      navigation.setParams({ quickEdit: undefined });
      editor.openTool('quickEdit');
    }
    if (editor && pickedImage) {
      navigation.setParams({ pickedImage: undefined });
      editor.placeImage(pickedImage.image, pickedImage.replaceLayerId);
    }
    if (editor && pickedArtwork) {
      navigation.setParams({ pickedArtwork: undefined });
      editor.addArtwork(pickedArtwork);
    }
  }, [editor, navigation, quickEdit, pickedImage, pickedArtwork]);

  if (!editor) {
    return (
      <Screen title={null}>
        {error ? <ErrorView error={error} onRetry={retry} /> : <EditorSkeleton />}
      </Screen>
    );
  }
  return (
    <EditorContext value={editor}>
      <EditorDesignContext value={design}>
        <EditorLayout />
      </EditorDesignContext>
    </EditorContext>
  );
}
