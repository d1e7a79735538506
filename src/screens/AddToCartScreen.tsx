import { useTranslation } from 'react-i18next';
import { AddToCartForm } from '@/components/addToCart/AddToCartForm';
import { ProductDesignLoader } from '@/components/addToCart/ProductDesignLoader';
import type { ScreenProps } from '@/navigation/routes';

export function AddToCartScreen({ route }: ScreenProps<'AddToCart'>) {
  const { t } = useTranslation();
  return (
    <ProductDesignLoader title={t('commerce.addToCart.title')} {...route.params}>
      {design => <AddToCartForm design={design} />}
    </ProductDesignLoader>
  );
}
