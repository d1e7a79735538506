import type { Format } from '@surimono/contracts/formats';
import { useState } from 'react';
import { listOrderableProducts } from '@/components/browse/productSummary';
import { QueryView } from '@/components/common/QueryView';
import type { FormatChoice } from '@/hooks/useDesignCreation';
import { useLocale } from '@/i18n/useLocale';
import { useProductsQuery } from '@/queries/products';
import { FormatListSkeleton } from './FormatListSkeleton';
import { ProductSizesCard } from './ProductSizesCard';

interface GoodsFormatListProps {
  formats: Format[];
  initialProductId?: string;
  preferredColour?: string;
  onSelect(choice: FormatChoice): void;
}

export function GoodsFormatList({
  formats,
  initialProductId,
  preferredColour,
  onSelect,
}: GoodsFormatListProps) {
  const { getName } = useLocale();
  const [expandedProductId, setExpandedProductId] = useState(initialProductId);
  return (
    <QueryView query={useProductsQuery()} skeleton={<FormatListSkeleton />}>
      {products =>
        listOrderableProducts(products)
          .sort(
            (first, second) =>
              Number(second.id === initialProductId) - Number(first.id === initialProductId),
          )
          .map(product => (
            <ProductSizesCard
              key={product.id}
              product={product}
              preferredColour={preferredColour}
              isExpanded={product.id === expandedProductId}
              onToggle={() =>
                setExpandedProductId(product.id === expandedProductId ? undefined : product.id)
              }
              onSelect={variant => {
                const format = formats.find(({ id }) => id === variant.formatId);
                if (format) {
                  onSelect({ format, variantId: variant.id, title: getName(product) });
                }
              }}
            />
          ))
      }
    </QueryView>
  );
}
