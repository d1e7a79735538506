import { z } from 'zod';
import { MAX_DOCUMENT_SIDE_PX, MAX_LAYER_COUNT } from '../limits';
import { isMaskSource, isMaskTarget } from '../masks';
import { fillSchema } from './fill';
import { layerSchema } from './layer';

export const CURRENT_SCHEMA_VERSION = 1;

const sideSchema = z.int().positive().max(MAX_DOCUMENT_SIDE_PX);

export const documentSchema = z
  .object({
    schemaVersion: z.literal(CURRENT_SCHEMA_VERSION),
    width: sideSchema,
    height: sideSchema,
    /** Null is transparent. On a product, a background also covers the bleed. */
    background: fillSchema.nullable().default(null),
    /** Bottom first. */
    layers: z.array(layerSchema).max(MAX_LAYER_COUNT, `layers exceeds ${MAX_LAYER_COUNT} items`),
  })
  .superRefine(({ layers }, context) => {
    const layersById = new Map(layers.map(layer => [layer.id, layer]));
    layers.forEach((layer, index) => {
      if (layersById.get(layer.id) !== layer) {
        context.addIssue({
          code: 'custom',
          path: ['layers', index, 'id'],
          message: `id "${layer.id}" is not unique`,
        });
      }
      if (isMaskTarget(layer) && layer.maskSourceLayerId !== null) {
        const source = layersById.get(layer.maskSourceLayerId);
        if (!source || !isMaskSource(source)) {
          context.addIssue({
            code: 'custom',
            path: ['layers', index, 'maskSourceLayerId'],
            message: `"${layer.maskSourceLayerId}" is not a text layer or single-color illustration`,
          });
        }
      }
    });
  });

export type DesignDocument = z.infer<typeof documentSchema>;
export type DesignDocumentInput = z.input<typeof documentSchema>;
