import { z } from 'zod';
import { colorSchema, unitIntervalSchema } from './fill';

export const MAX_PALETTE_SIZE = 32;

const artworkPathSchema = z.object({
  /** SVG path data in the artwork's coordinates. */
  data: z.string(),
  paletteIndex: z.int().min(0),
  opacity: unitIntervalSchema.optional(),
  evenOdd: z.boolean().optional(),
  /** When present, the path is stroked instead of filled. */
  stroke: z
    .object({
      width: z.number().positive(),
      cap: z.enum(['butt', 'round', 'square']),
      join: z.enum(['miter', 'round', 'bevel']),
    })
    .optional(),
});

/** Vector art: paths drawn in order and clipped to `width` × `height`. */
export const artworkSchema = z
  .object({
    width: z.number().positive(),
    height: z.number().positive(),
    palette: z.array(colorSchema).min(1).max(MAX_PALETTE_SIZE),
    paths: z.array(artworkPathSchema),
  })
  .refine(
    ({ palette, paths }) => paths.every(path => path.paletteIndex < palette.length),
    'paths[].paletteIndex must be less than palette.length',
  );

export type ArtworkPath = z.infer<typeof artworkPathSchema>;
export type Artwork = z.infer<typeof artworkSchema>;
