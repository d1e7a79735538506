import { TemplateCanvas } from './canvas/TemplateCanvas';

interface VariantMetadata {
  /** Identifies the template in a seeded catalog, so it never changes. */
  key: string;
  titles: readonly [english: string, japanese: string];
  /** Space-separated, in both languages. */
  tags: string;
  /** Replaces the composition's `formatKey`, for another size of a product. */
  formatKey?: string;
  /** The product color that the artwork is made for. */
  colour?: string;
  /** Whether the template carries the "New" mark after it is seeded. */
  isNew?: boolean;
}

interface Composition<Variant> {
  formatKey: string;
  /** In the units of `draw`. It is scaled to fit the format, and is a custom format's pixel size. */
  size: readonly [width: number, height: number];
  /** The copy, art, fonts and colors of each template, best first. */
  variants: readonly Variant[];
  draw(canvas: TemplateCanvas, variant: Variant): void;
}

export interface TemplateDefinition extends VariantMetadata {
  formatKey: string;
  createCanvas(): TemplateCanvas;
}

/** Returns one template definition per variant of a layout. */
export function defineComposition<const Variant extends VariantMetadata>({
  formatKey,
  size,
  variants,
  draw,
}: Composition<Variant>): TemplateDefinition[] {
  return variants.map(variant => ({
    formatKey,
    ...variant,
    createCanvas() {
      const canvas = new TemplateCanvas(...size);
      draw(canvas, variant);
      return canvas;
    },
  }));
}
