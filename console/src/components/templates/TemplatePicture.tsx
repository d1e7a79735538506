import { useProductsQuery } from '../../queries/products';
import { MediaImage } from '../common/MediaImage';
import { ProductMockup } from '../common/ProductMockup';

interface TemplatePictureProps {
  previewPath: string | null;
  variantId: string | null;
}

/** Shows artwork on its product, or alone if it is digital. */
export function TemplatePicture({ previewPath, variantId }: TemplatePictureProps) {
  const { data: products = [] } = useProductsQuery();
  const variant = products.flatMap(({ variants }) => variants).find(({ id }) => id === variantId);
  const product = products.find(({ id }) => id === variant?.productId);
  return product && variant ? (
    <ProductMockup product={product} variant={variant} artworkPath={previewPath} />
  ) : (
    <MediaImage storagePath={previewPath} style={{ padding: '6%' }} />
  );
}
