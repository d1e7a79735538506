import { useNavigation, useRoute } from '@react-navigation/native';
import type { ArtworkSource } from '@surimono/editor';
import { colord } from 'colord';
import { useEffect, useEffectEvent } from 'react';
import { useEditor } from '@/contexts/EditorContext';
import type { ScreenProps } from '@/navigation/routes';
import { LIGHT_INK_COLOR, useInkColor } from './useInkColor';

/** Artwork in one color darker than this is black ink, not a color that was chosen for it. */
const MAX_BLACK_BRIGHTNESS = 0.2;

/** Applies the requests that other screens pass as route parameters, then clears those parameters. */
export function useRouteRequests(): void {
  const editor = useEditor();
  const navigation = useNavigation<ScreenProps<'Editor'>['navigation']>();
  const { toolId, pickedImage, pickedArtwork } = useRoute<ScreenProps<'Editor'>['route']>().params;
  const getInkColor = useInkColor();

  const addArtwork = useEffectEvent((source: ArtworkSource) => {
    const { palette } = source.artwork;
    const isBlack =
      palette.length === 1 &&
      palette.every(color => colord(color).brightness() < MAX_BLACK_BRIGHTNESS);
    const needsLightInk = isBlack && getInkColor() === LIGHT_INK_COLOR;
    editor.addArtwork(needsLightInk ? { ...source, colours: [LIGHT_INK_COLOR] } : source);
  });

  useEffect(() => {
    if (toolId) {
      navigation.setParams({ toolId: undefined });
      editor.openTool(toolId);
    }
    if (pickedImage) {
      navigation.setParams({ pickedImage: undefined });
      editor.insertOrReplaceImage(pickedImage.image, pickedImage.replaceLayerId);
    }
    if (pickedArtwork) {
      navigation.setParams({ pickedArtwork: undefined });
      addArtwork(pickedArtwork);
    }
  }, [editor, navigation, toolId, pickedImage, pickedArtwork]);
}
