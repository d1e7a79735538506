import type { Product, ProductVariant } from '@surimono/contracts/products';
import { BLEED_MM, convertMmToPx, getPrintRenderSize } from '@surimono/document';
import { getProductAppearance } from '@surimono/mockups';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { ImageGallery } from '@/components/common/ImageGallery';
import { MediaImage } from '@/components/common/MediaImage';
import { ThemedText } from '@/components/common/ThemedText';
import { Checkerboard } from '@/components/rendering/Checkerboard';
import { useSkinTone } from '@/hooks/useSkinTone';
import { createThemedStyles, palettes } from '@/theme';

const CAPTION_HEIGHT = 32;

interface PrintFileViewProps {
  product: Product;
  variant: ProductVariant;
  renderRef: string;
  /** The side of the square that the view fits in. */
  size: number;
}

/** The production file on the product's color, with the print area outlined inside its bleed. */
export function PrintFileView({ product, variant, renderRef, size }: PrintFileViewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [skinTone] = useSkinTone();
  const [isZoomed, setIsZoomed] = useState(false);
  const { color } = getProductAppearance(product, variant, skinTone);
  const { width, height } = getPrintRenderSize(variant.printAreaMm);
  const scale = (size - CAPTION_HEIGHT) / Math.max(width, height);
  const label = t('commerce.proof.printFile');
  return (
    <>
      <View style={styles.sheet}>
        {color === null && <Checkerboard />}
        <MediaImage
          mediaRef={renderRef}
          label={label}
          resizeMode="stretch"
          style={{
            width: width * scale,
            height: height * scale,
            backgroundColor: color ?? undefined,
          }}
        />
        <View style={[styles.printArea, { margin: convertMmToPx(BLEED_MM) * scale }]} />
      </View>
      <ThemedText variant="caption" tone="muted" centered>
        {t('commerce.proof.printArea', variant.printAreaMm)}
      </ThemedText>
      <IconButton
        icon={ZoomIn}
        iconSize={20}
        variant="tonal"
        label={t('commerce.proof.zoom')}
        onPress={() => setIsZoomed(true)}
        style={styles.zoomButton}
      />
      {isZoomed && (
        <ImageGallery
          images={[
            {
              mediaRef: renderRef,
              widthPx: width,
              heightPx: height,
              label,
              backgroundColor: color ?? palettes.light.surfaceControl,
            },
          ]}
          onClose={() => setIsZoomed(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  sheet: { borderWidth: 1, borderColor: `${colors.textMuted}60` },
  printArea: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accentFill,
  },
  zoomButton: { position: 'absolute', top: 0, right: 0 },
}));
