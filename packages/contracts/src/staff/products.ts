import { BLEED_MM, convertPxToMm } from '@surimono/document';
import { z } from 'zod';
import { productVariantSchema } from '../products';
import { MAX_IMAGE_EDGE_PX } from '../uploads';
import { catalogNameSchema } from './catalogFields';

/** The longest side whose print render, with bleed, fits an upload. */
const MAX_PRINT_SIDE_MM = Math.floor(convertPxToMm(MAX_IMAGE_EDGE_PX) - 2 * BLEED_MM);

const printSideSchema = z.int().min(10).max(MAX_PRINT_SIDE_MM);
const bodySideSchema = z.int().min(10).max(1500);

/** `PUT /staff/products/:id` */
export const productChangesSchema = z.object({
  productionDays: z.int().min(1).max(60),
  minTextSizeMm: z.number().min(0.1).max(20),
  minStrokeWidthMm: z.number().min(0.1).max(5),
});

/**
 * `POST /staff/products/:id/variants` and `PUT /staff/variants/:id`. `sizeLabel`, `colour` and
 * `printAreaMm` identify a variant: changing one deactivates it and adds another.
 */
export const variantFieldsSchema = productVariantSchema
  .pick({ colourHex: true, active: true })
  .extend({
    sizeLabel: catalogNameSchema,
    sizeLabelJa: catalogNameSchema,
    colour: catalogNameSchema,
    colourJa: catalogNameSchema,
    bodyMm: z.object({ w: bodySideSchema, h: bodySideSchema, d: z.int().min(0).max(500) }),
    printAreaMm: z.object({ w: printSideSchema, h: printSideSchema }),
    unitPriceJpy: z.int().min(1).max(1_000_000),
  })
  .superRefine(({ bodyMm, printAreaMm }, context) => {
    for (const side of ['w', 'h'] as const) {
      if (printAreaMm[side] > bodyMm[side]) {
        context.addIssue({
          code: 'too_big',
          origin: 'number',
          maximum: bodyMm[side],
          path: ['printAreaMm', side],
          message: `exceeds bodyMm.${side}`,
        });
      }
    }
  });

export type ProductChanges = z.infer<typeof productChangesSchema>;
export type VariantFields = z.infer<typeof variantFieldsSchema>;

export function hasSameSizeAndColor(first: VariantFields, second: VariantFields): boolean {
  return first.sizeLabel === second.sizeLabel && first.colour === second.colour;
}

export function isSameVariant(first: VariantFields, second: VariantFields): boolean {
  return (
    hasSameSizeAndColor(first, second) &&
    first.printAreaMm.w === second.printAreaMm.w &&
    first.printAreaMm.h === second.printAreaMm.h
  );
}
