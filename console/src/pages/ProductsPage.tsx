import { Button } from '@mantine/core';
import { Plus } from 'lucide-react';
import { useState } from 'react';
import { FilterChips } from '../components/common/FilterChips';
import { NoResults } from '../components/common/NoResults';
import { Page } from '../components/common/Page';
import { QueryView } from '../components/common/QueryView';
import { ProductSettings } from '../components/products/ProductSettings';
import { VariantDrawer, type VariantEdit } from '../components/products/VariantDrawer';
import { VariantTable } from '../components/products/VariantTable';
import { useListParameters } from '../hooks/useListParameters';
import { useLocale } from '../hooks/useLocale';
import { useProductsQuery } from '../queries/products';

export function ProductsPage() {
  const { t, getName } = useLocale();
  const { parameters, updateParameters } = useListParameters();
  const query = useProductsQuery();
  const product = query.data?.find(({ type }) => type === parameters.type) ?? query.data?.[0];
  const lastVariant = product?.variants.at(-1);
  const [edit, setEdit] = useState<VariantEdit>();
  return (
    <Page
      title={t('common.navigation.products')}
      description={t('products.description')}
      actions={
        lastVariant && (
          <Button
            leftSection={<Plus size={16} />}
            onClick={() => setEdit({ initialValues: { ...lastVariant, active: true } })}
          >
            {t('products.addVariant')}
          </Button>
        )
      }
    >
      <QueryView query={query}>
        {products =>
          product ? (
            <>
              <FilterChips
                label={t('products.product')}
                options={products.map(option => ({ value: option.type, label: getName(option) }))}
                value={product.type}
                onChange={type => updateParameters({ type })}
              />
              <ProductSettings product={product} />
              <VariantTable
                product={product}
                onEdit={variant => setEdit({ variantId: variant.id, initialValues: variant })}
              />
            </>
          ) : (
            <NoResults />
          )
        }
      </QueryView>
      {product && edit && (
        <VariantDrawer
          key={edit.variantId}
          product={product}
          {...edit}
          onDuplicate={initialValues => setEdit({ initialValues })}
          onClose={() => setEdit(undefined)}
        />
      )}
    </Page>
  );
}
