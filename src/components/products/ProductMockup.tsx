import type { Product, ProductVariant } from '@surimono/contracts/products';
import type { Rendition } from '@surimono/contracts/uploads';
import { BLEED_MM, inflateRect, type Rect } from '@surimono/document';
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

/** A flat picture of a product, with artwork at its true position and scale. */
export function ProductMockup({
  product,
  variant,
  size,
  artworkPath,
  artworkHasBleed,
  rendition,
  label,
  style,
  children,
}: PropsWithChildren<ProductMockupProps>) {
  const { isDark } = useTheme();
  const [skinTone] = useSkinTone();
  const { sizeMm, printArea, surfaceColor, basePaths, shadingPaths } = createMockup(
    getProductAppearance(product, variant, skinTone),
  );
  const artworkRect = inflateRect({ ...printArea, x: 0, y: 0 }, artworkHasBleed ? BLEED_MM : 0);
  return (
    <View
      role={label ? 'img' : undefined}
      accessible={Boolean(label)}
      aria-label={label}
      style={[styles.picture, { width: size ?? '100%' }, style]}
    >
      {isDark && isDarkColor(surfaceColor) && <MockupBacklight />}
      <MockupPaths paths={basePaths} sizeMm={sizeMm} />
      <View style={[styles.printArea, getRelativeFrame(printArea, sizeMm, sizeMm)]}>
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
      <MockupPaths paths={shadingPaths} sizeMm={sizeMm} />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 1, pointerEvents: 'none' },
  printArea: { overflow: 'hidden' },
});
