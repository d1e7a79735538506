import { findDesignVariant } from '@surimono/contracts/variantOptions';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '@/components/common/EmptyView';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { PreviewSkeleton } from '@/components/preview3d/PreviewSkeleton';
import { ProductPreview } from '@/components/preview3d/ProductPreview';
import type { ScreenProps } from '@/navigation/routes';
import { useDesignQuery } from '@/queries/designs';
import { useProductsQuery } from '@/queries/products';

export function Preview3dScreen({ navigation, route }: ScreenProps<'Preview3d'>) {
  const { t } = useTranslation();
  const { designId } = route.params;
  const designQuery = useDesignQuery(designId);
  const productsQuery = useProductsQuery();
  const design = designQuery.data;
  const match = design && findDesignVariant(productsQuery.data ?? [], design.draft);

  if (design && match?.product.has3d) {
    return (
      <ProductPreview
        {...design}
        product={match.product}
        designVariant={match.variant}
        onAddToCart={variantId => navigation.navigate('AddToCart', { designId, variantId })}
      />
    );
  }
  return (
    <Screen title={t('print.preview.title')}>
      {design || designQuery.error ? (
        <QueryView<unknown>
          query={design ? productsQuery : designQuery}
          skeleton={<PreviewSkeleton />}
        >
          {() => (
            <EmptyView
              icon={Rotate3d}
              title={t('print.preview.unavailableTitle')}
              message={t('print.preview.unavailableMessage')}
              action={{ label: t('common.back'), onPress: navigation.goBack }}
            />
          )}
        </QueryView>
      ) : (
        <PreviewSkeleton />
      )}
    </Screen>
  );
}
