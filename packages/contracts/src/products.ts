import { colorSchema } from '@surimono/document';
import { z } from 'zod';

export const PRODUCT_TYPES = ['tshirt', 'tote', 'tattoo', 'polybag'] as const;

const productTypeSchema = z.enum(PRODUCT_TYPES);

const sizeMmSchema = z.object({ w: z.int().positive(), h: z.int().positive() });

export const productVariantSchema = z.object({
  id: z.uuid(),
  productId: z.uuid(),
  /** Variants of a product share a format exactly when their print areas are equal. */
  formatId: z.uuid(),
  sizeLabel: z.string(),
  sizeLabelJa: z.string(),
  colour: z.string(),
  colourJa: z.string(),
  /** `#RRGGBB`, or `#RRGGBBAA` for a clear material. */
  colourHex: colorSchema,
  /** The blank laid flat. `d` is the depth of the gusset, 0 without one. */
  bodyMm: sizeMmSchema.extend({ d: z.int().nonnegative() }),
  printAreaMm: sizeMmSchema,
  unitPriceJpy: z.int().positive(),
  active: z.boolean(),
});

export const productSchema = z.object({
  id: z.uuid(),
  type: productTypeSchema,
  name: z.string(),
  nameJa: z.string(),
  has3d: z.boolean(),
  productionDays: z.int().positive(),
  /** The smallest font size and line width that print reliably on this product. */
  minTextSizeMm: z.number().positive(),
  minStrokeWidthMm: z.number().positive(),
  /** In display order. Inactive variants are included, since designs still refer to them. */
  variants: z.array(productVariantSchema),
});

export const productListSchema = z.array(productSchema);

export type ProductVariant = z.infer<typeof productVariantSchema>;
export type Product = z.infer<typeof productSchema>;
