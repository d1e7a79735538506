import PackageX from 'lucide-react-native/icons/package-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '@/components/common/EmptyView';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { Skeleton } from '@/components/common/Skeleton';
import { useAppNavigation } from '@/navigation/routes';
import { useProductDesignQuery, type ProductDesign } from '@/queries/productDesign';
import { CONTROL_HEIGHT, radii } from '@/theme';

interface ProductDesignLoaderProps {
  title: string;
  designId: string;
  variantId?: string;
  children(design: ProductDesign): ReactNode;
}

/** Shows a screen's loading, error and offline states until its design and product are available. */
export function ProductDesignLoader({
  title,
  designId,
  variantId,
  children,
}: ProductDesignLoaderProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useProductDesignQuery(designId, variantId);
  if (query.data?.product.variants.some(variant => variant.active)) {
    return children(query.data);
  }
  const skeleton = (
    <>
      <Skeleton height={340} radius={radii.card} />
      <Skeleton height={CONTROL_HEIGHT} />
      <Skeleton width="60%" height={CONTROL_HEIGHT} />
    </>
  );
  return (
    <Screen scroll title={title}>
      {query.isReadingDesign ? (
        skeleton
      ) : (
        <QueryView query={query} skeleton={skeleton}>
          {() => (
            <EmptyView
              icon={PackageX}
              title={t('commerce.cart.unavailable')}
              message={t('commerce.addToCart.productUnavailable')}
              action={{
                label: t('commerce.addToCart.chooseProduct'),
                onPress: () => navigation.replace('FormatPicker', { sourceDesignId: designId }),
              }}
            />
          )}
        </QueryView>
      )}
    </Screen>
  );
}
