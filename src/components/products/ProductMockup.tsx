import type { Product, ProductVariant } from '@surimono/contracts/products';
import type { Rendition } from '@surimono/contracts/uploads';
import { BLEED_MM, getCenter, inflateRect, type Rect } from '@surimono/document';
import { createMockup, getProductAppearance, isDarkColor } from '@surimono/mockups';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { MediaImage } from '@/components/common/MediaImage';
import { useSkinTone } from '@/hooks/useSkinTone';
import { useTheme } from '@/theme';
import { MockupBacklight } from './MockupBacklight';
import { MockupPaths } from './MockupPaths';

interface ProductMockupProps {
  product: Pick<Product, 'type'>;
  variant: Pick<ProductVariant, 'bodyMm' | 'printAreaMm' | 'colourHex'>;
  /** The side of the square picture. By default it fills the available width. */
  size?: number;
  /** A storage path or local reference. Without it, the children fill the print area. */
  artworkPath?: string | null;
  /** True for a print render, whose bleed is cropped off. */
  artworkHasBleed?: boolean;
  rendition?: Rendition;
  /** Crops to a tattoo sticker, which is too small to recognize in a tile of the whole hand. */
  closeUp?: boolean;
  /** Omit for a decorative picture. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

function getRelativeFrame(
  { x, y, w, h }: Rect,
  parentWidth: number,
  parentHeight: number,
): ViewStyle {
  return {
    position: 'absolute',
    left: `${(100 * x) / parentWidth}%`,
    top: `${(100 * y) / parentHeight}%`,
    width: `${(100 * w) / parentWidth}%`,
    height: `${(100 * h) / parentHeight}%`,
  };
}

/** The fraction of a close-up's side that the print area's longer side takes. */
const CLOSE_UP_COVERAGE = 0.56;

function getCloseUpView(printArea: Rect) {
  const center = getCenter(printArea);
  const sizeMm = Math.max(printArea.w, printArea.h) / CLOSE_UP_COVERAGE;
  return { sizeMm, leftMm: center.x - sizeMm / 2, topMm: center.y - sizeMm / 2 };
}

/** A flat picture of a product, with artwork at its true position and scale. */
export function ProductMockup({
  product,
  variant,
  size,
  artworkPath,
  artworkHasBleed,
  rendition,
  closeUp,
  label,
  style,
  children,
}: PropsWithChildren<ProductMockupProps>) {
  const { isDark } = useTheme();
  const [skinTone] = useSkinTone();
  const { sizeMm, printArea, surfaceColor, basePaths, shadingPaths } = createMockup(
    getProductAppearance(product, variant, skinTone),
  );
  const view =
    closeUp && product.type === 'tattoo'
      ? getCloseUpView(printArea)
      : { sizeMm, leftMm: 0, topMm: 0 };
  const printFrame = { ...printArea, x: printArea.x - view.leftMm, y: printArea.y - view.topMm };
  const artworkRect = inflateRect({ ...printArea, x: 0, y: 0 }, artworkHasBleed ? BLEED_MM : 0);
  return (
    <View
      role={label ? 'img' : undefined}
      accessible={Boolean(label)}
      aria-label={label}
      style={[styles.picture, { width: size ?? '100%' }, style]}
    >
      {isDark && isDarkColor(surfaceColor) && <MockupBacklight />}
      <MockupPaths paths={basePaths} {...view} />
      <View style={[styles.printArea, getRelativeFrame(printFrame, view.sizeMm, view.sizeMm)]}>
        {artworkPath ? (
          <MediaImage
            mediaRef={artworkPath}
            rendition={rendition}
            resizeMode="stretch"
            style={getRelativeFrame(artworkRect, printArea.w, printArea.h)}
          />
        ) : (
          children
        )}
      </View>
      <MockupPaths paths={shadingPaths} {...view} />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 1, pointerEvents: 'none' },
  printArea: { overflow: 'hidden' },
});
