import { createSolidFill, listFillColors, type Layer, type ShapeLayer } from '@surimono/document';
import { createGradientLayer, createShapeLayer } from '@surimono/editor';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { useEditor } from '@/contexts/EditorContext';
import { usePlatform } from '@/contexts/PlatformContext';
import { PanelAction } from '../controls/PanelAction';
import { PanelRow } from '../controls/PanelRow';
import { PanelScrollView } from '../controls/PanelScrollView';
import { QrCodeForm } from './QrCodeForm';
import { PREVIEW_SIZE, ShapeTile } from './ShapeTile';

/** A mid-tone, which shows on light and dark products and behind black or white text. */
const NEW_SHAPE_FILL = createSolidFill('#12A5C9');

export function ShapesPanel() {
  const { t } = useTranslation();
  const editor = useEditor();
  const { LinearGradient } = usePlatform();
  const [isUrlFormOpen, setIsUrlFormOpen] = useState(false);
  const { document } = editor.getState();

  function insertLayer(layer: Layer) {
    if (editor.insertLayer(layer)) {
      editor.closeTool();
    }
  }

  const renderTiles = (...shapes: ShapeLayer['shape'][]) =>
    shapes.map(shape => (
      <ShapeTile
        key={shape}
        shape={shape}
        onPress={() => insertLayer(createShapeLayer(document, { shape, fill: NEW_SHAPE_FILL }))}
      />
    ));

  return (
    <PanelScrollView>
      {isUrlFormOpen ? (
        <QrCodeForm
          onSubmit={url => insertLayer(createShapeLayer(document, { shape: 'qrCode', url }))}
        />
      ) : (
        <>
          <PanelRow>{renderTiles('rectangle', 'ellipse', 'line')}</PanelRow>
          <PanelRow>{renderTiles('triangle', 'star', 'heart')}</PanelRow>
          <PanelRow>
            {renderTiles('speechBubble')}
            <PanelAction
              label={t('editor.layerTypes.gradient')}
              onPress={() => insertLayer(createGradientLayer(document))}
            >
              <LinearGradient
                colors={listFillColors(createGradientLayer(document).gradient)}
                style={styles.gradient}
              />
            </PanelAction>
            <PanelAction label={t('editor.shapes.qrCode')} onPress={() => setIsUrlFormOpen(true)}>
              <Icon icon={QrCode} size={PREVIEW_SIZE} />
            </PanelAction>
          </PanelRow>
        </>
      )}
    </PanelScrollView>
  );
}

const styles = StyleSheet.create({
  gradient: { width: PREVIEW_SIZE, height: PREVIEW_SIZE, borderRadius: 2 },
});
