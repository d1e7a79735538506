import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { useAppNavigation } from '@/navigation/routes';

export function OutdatedProofNotice(line: { designId: string; variantId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <Notice
        tone="warning"
        title={t('commerce.cart.designChanged')}
        message={t('commerce.cart.designChangedMessage')}
      />
      <Button
        compact
        variant="tonal"
        label={t('commerce.cart.reviewProof')}
        onPress={() => navigation.navigate('ProofReview', line)}
      />
    </>
  );
}
