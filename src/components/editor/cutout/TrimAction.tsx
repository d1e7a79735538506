import { mapLayers, trimCrop, type ImageLayer } from '@surimono/document';
import { useMutation } from '@tanstack/react-query';
import Shrink from 'lucide-react-native/icons/shrink';
import { useTranslation } from 'react-i18next';
import { useDesignRenderer } from '@/contexts/DesignRendererContext';
import { useEditor } from '@/contexts/EditorContext';
import { useShowToast } from '@/contexts/ToastContext';
import { useRenderErrorMessage } from '@/hooks/useRenderErrorMessage';
import { findContentBounds } from '@/rendering/imageContent';
import { PanelAction } from '../controls/PanelAction';

/** Shrinks a layer's frame to its artwork, which stays where it is. */
export function TrimAction({ layer }: { layer: ImageLayer }) {
  const { t } = useTranslation();
  const editor = useEditor();
  const renderer = useDesignRenderer();
  const showToast = useShowToast();
  const describeError = useRenderErrorMessage();
  const trim = useMutation({
    mutationFn: () => findContentBounds(renderer, layer),
    onSuccess: bounds =>
      bounds
        ? editor.edit(document =>
            mapLayers(document, [layer.id], current =>
              current.type === 'image' ? trimCrop(current, bounds) : current,
            ),
          )
        : showToast({ tone: 'info', message: t('images.cleanUp.nothingToTrim') }),
    onError: error => showToast({ tone: 'danger', message: describeError(error) }),
  });
  return (
    <PanelAction
      icon={Shrink}
      label={t('images.cleanUp.trim')}
      disabled={trim.isPending || layer.sourceSize === null}
      onPress={trim.mutate}
    />
  );
}
