import { sellerSchema } from '@surimono/contracts/seller';
import { useTranslation } from 'react-i18next';
import { TermList } from '@/components/checkout/TermList';
import { TextCardsSkeleton } from '@/components/checkout/TextCardsSkeleton';
import { Card } from '@/components/common/Card';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { SectionHeading } from '@/components/common/SectionHeading';
import { useSalesTerms } from '@/hooks/useSalesTerms';
import { useSellerQuery } from '@/queries/payments';

const SELLER_FIELDS = sellerSchema.keyof().options;

export function SellerNoticeScreen() {
  const { t } = useTranslation();
  const query = useSellerQuery();
  const salesTerms = useSalesTerms();
  return (
    <Screen scroll title={t('commerce.sellerNotice.title')}>
      <QueryView query={query} skeleton={<TextCardsSkeleton />}>
        {seller => (
          <>
            <SectionHeading title={t('commerce.sellerNotice.sellerSection')} />
            <Card>
              <TermList
                terms={SELLER_FIELDS.map(field => ({
                  label: t(`commerce.sellerNotice.fields.${field}`),
                  text: seller[field] ?? '',
                })).filter(term => term.text)}
              />
            </Card>
            <SectionHeading title={t('commerce.sellerNotice.termsSection')} />
            <Card>
              <TermList terms={salesTerms} />
            </Card>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
