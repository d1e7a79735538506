import { ErrorView } from '@/components/common/ErrorView';
import { Screen } from '@/components/common/Screen';
import { EditorLayout } from '@/components/editor/EditorLayout';
import { EditorSkeleton } from '@/components/editor/EditorSkeleton';
import { EditorContext, EditorDesignContext, EditorSceneContext } from '@/contexts/EditorContext';
import { useDesignDetails } from '@/hooks/useDesignDetails';
import { useOpenDesign } from '@/hooks/useOpenDesign';
import { useScene } from '@/hooks/useScene';
import type { ScreenProps } from '@/navigation/routes';
import { useEffectPresetsQuery } from '@/queries/effectPresets';

export function EditorScreen({ route }: ScreenProps<'Editor'>) {
  const { designId } = route.params;
  const { editor, error, retry } = useOpenDesign(designId);
  const design = useDesignDetails(designId);
  const scene = useScene({ bleedPx: editor?.bleedPx ?? 0 });
  // Caches the presets, so that the Effects panel has them if the connection is lost.
  useEffectPresetsQuery();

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
        <EditorSceneContext value={scene}>
          <EditorLayout />
        </EditorSceneContext>
      </EditorDesignContext>
    </EditorContext>
  );
}
