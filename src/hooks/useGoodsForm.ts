import type { Product, ProductVariant } from '@surimono/contracts/products';
import { useForm, useWatch } from 'react-hook-form';

interface GoodsFormValues {
  variantId: string;
  /** By size label, so that they carry over to another color. Null is invalid typed text. */
  quantities: Record<string, number | null>;
}

/** The choice of color, size and quantities at Add to Cart. */
export function useGoodsForm(product: Product, initialVariant: ProductVariant) {
  const { control, getValues, setValue } = useForm<GoodsFormValues>({
    defaultValues: { variantId: initialVariant.id, quantities: { [initialVariant.sizeLabel]: 1 } },
  });
  const [variantId, quantities] = useWatch({ control, name: ['variantId', 'quantities'] });
  const variant = product.variants.find(({ id }) => id === variantId) ?? initialVariant;

  // Sizes that share a print area share a render, so they are ordered in one pass.
  const sizes = product.variants
    .filter(
      ({ active, colour, formatId }) =>
        active && colour === variant.colour && formatId === variant.formatId,
    )
    .map(size => {
      const { [size.sizeLabel]: quantity = 0 } = quantities;
      return { variant: size, quantity };
    });

  return {
    variant,
    sizes,
    selectVariant({ id, formatId, sizeLabel }: ProductVariant) {
      setValue('variantId', id);
      if (formatId !== variant.formatId) {
        setValue('quantities', { [sizeLabel]: quantities[variant.sizeLabel] || 1 });
      }
    },
    setQuantity({ sizeLabel }: ProductVariant, quantity: number | null) {
      setValue('quantities', { ...getValues('quantities'), [sizeLabel]: quantity });
    },
  };
}
