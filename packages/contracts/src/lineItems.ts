import { z } from 'zod';
import { idSchema, type Language } from './fields';
import { productSchema, productVariantSchema, type ProductVariant } from './products';

export const MAX_ACKNOWLEDGED_WARNING_COUNT = 200;

/** A print check warning that the member accepted when approving the proof. */
export const acknowledgedWarningSchema = z.object({
  code: z.string().min(1).max(60),
  layerName: z.string().max(200).nullable(),
});

export const acknowledgedWarningsSchema = z
  .array(acknowledgedWarningSchema)
  .max(MAX_ACKNOWLEDGED_WARNING_COUNT);

export const productSummarySchema = productSchema.pick({
  id: true,
  type: true,
  name: true,
  nameJa: true,
  productionDays: true,
});

/** The fields that cart items and order items share. On an order item they are a snapshot. */
export const lineItemSchema = z.object({
  id: idSchema,
  /** Null once the design has been deleted. */
  designId: idSchema.nullable(),
  title: z.string(),
  variantId: idSchema,
  variant: productVariantSchema,
  product: productSummarySchema,
  quantity: z.int(),
  unitPriceJpy: z.int(),
  lineTotalJpy: z.int(),
  acknowledgedWarnings: acknowledgedWarningsSchema,
});

export type AcknowledgedWarning = z.infer<typeof acknowledgedWarningSchema>;
export type ProductSummary = z.infer<typeof productSummarySchema>;
export type LineItem = z.infer<typeof lineItemSchema>;

/** Formats the goods of a line as "T-shirt · Black · M". */
export function formatGoodsLabel(
  { product, variant }: { product: ProductSummary; variant: ProductVariant },
  language: Language,
): string {
  return language === 'ja'
    ? [product.nameJa, variant.colourJa, variant.sizeLabelJa].join(' / ')
    : [product.name, variant.colour, variant.sizeLabel].join(' · ');
}
