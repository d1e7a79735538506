import type { Rendition } from '@surimono/contracts/uploads';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { MediaImage } from '@/components/common/MediaImage';
import { ProductMockup } from '@/components/products/ProductMockup';
import { useCatalogLookup } from '@/hooks/useCatalogLookup';
import { createThemedStyles, radii } from '@/theme';

/** What templates and drafts have in common. */
export interface TileSubject {
  widthPx: number;
  heightPx: number;
  variantId: string | null;
}

interface ArtworkTileProps {
  subject: TileSubject;
  mediaRef: string | null;
  rendition?: Rendition;
  placeholderColor?: string;
  width?: number | `${number}%`;
}

export function getTileAspectRatio({ widthPx, heightPx, variantId }: TileSubject): number {
  return variantId ? 1 : widthPx / heightPx;
}

/** Artwork at its true aspect ratio, or on its product. Without `mediaRef`, the children are the artwork. */
export function ArtworkTile({
  subject,
  mediaRef,
  rendition,
  placeholderColor,
  width = '100%',
  children,
}: PropsWithChildren<ArtworkTileProps>) {
  const styles = useStyles();
  const goods = useCatalogLookup().findGoods(subject.variantId);
  const aspectRatio = getTileAspectRatio(subject);
  const isStrip = Math.max(aspectRatio, 1 / aspectRatio) > 2.5;
  return (
    <View style={[styles.tile, isStrip && styles.strip, { width, aspectRatio }]}>
      {goods && (
        <ProductMockup closeUp {...goods} artworkPath={mediaRef} rendition={rendition}>
          {children}
        </ProductMockup>
      )}
      {mediaRef !== null && subject.variantId === null && (
        <MediaImage
          mediaRef={mediaRef}
          rendition={rendition}
          placeholderColor={placeholderColor}
          style={StyleSheet.absoluteFill}
        />
      )}
      {mediaRef === null && subject.variantId === null && children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceCard,
    boxShadow: `0 0 0 1px ${colors.surfaceControl}`,
  },
  strip: { borderRadius: radii.control / 2 },
}));
