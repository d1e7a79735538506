import type { ImageLayer } from '@surimono/document';
import Brush from 'lucide-react-native/icons/brush';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PanelAction } from '../controls/PanelAction';
import { RetouchModal } from './RetouchModal';

export function RetouchAction({ layer }: { layer: ImageLayer }) {
  const { t } = useTranslation();
  // The brush keeps the layer as it was opened, although a finished upload renames its image.
  const [openedLayer, setOpenedLayer] = useState<ImageLayer>();
  return (
    <>
      <PanelAction
        icon={Brush}
        label={t('images.retouch.title')}
        disabled={layer.sourceSize === null}
        onPress={() => setOpenedLayer(layer)}
      />
      {openedLayer && (
        <RetouchModal layer={openedLayer} onClose={() => setOpenedLayer(undefined)} />
      )}
    </>
  );
}
