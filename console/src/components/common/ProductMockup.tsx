import type { Product, ProductVariant } from '@surimono/contracts/products';
import { BLEED_MM } from '@surimono/document';
import {
  createMockup,
  getProductAppearance,
  type MockupPath,
  toSvgAttributes,
} from '@surimono/mockups';
import { useMediaUrl } from '../../queries/media';
import classes from './common.module.css';

interface ProductMockupProps {
  product: Pick<Product, 'type'>;
  variant: Pick<ProductVariant, 'bodyMm' | 'printAreaMm' | 'colourHex'>;
  /** By default it fills the available width. */
  sizePx?: number;
  /** Artwork of the print area's size. */
  artworkPath?: string | null;
  /** A print render, whose bleed is cropped off. */
  renderPath?: string | null;
  outlinesPrintArea?: boolean;
}

function renderPaths(paths: MockupPath[]) {
  return paths.map((path, index) => <path key={index} {...toSvgAttributes(path)} />);
}

/** A decorative flat picture of a product, with artwork at its true position and scale. */
export function ProductMockup({
  product,
  variant,
  sizePx,
  artworkPath,
  renderPath,
  outlinesPrintArea,
}: ProductMockupProps) {
  const { sizeMm, printArea, basePaths, shadingPaths } = createMockup(
    getProductAppearance(product, variant),
  );
  const { url, isLoading } = useMediaUrl(renderPath ?? artworkPath);
  const bleedMm = renderPath ? BLEED_MM : 0;
  const printAreaFrame = {
    x: printArea.x,
    y: printArea.y,
    width: printArea.w,
    height: printArea.h,
  };
  return (
    <svg
      className={classes.picture}
      width={sizePx ?? '100%'}
      height={sizePx}
      viewBox={`0 0 ${sizeMm} ${sizeMm}`}
      aria-hidden
      aria-busy={isLoading}
    >
      {renderPaths(basePaths)}
      <svg {...printAreaFrame}>
        <image
          href={url}
          x={-bleedMm}
          y={-bleedMm}
          width={printArea.w + 2 * bleedMm}
          height={printArea.h + 2 * bleedMm}
          preserveAspectRatio="none"
        />
      </svg>
      {renderPaths(shadingPaths)}
      {outlinesPrintArea && <rect {...printAreaFrame} className={classes.printArea} />}
    </svg>
  );
}
