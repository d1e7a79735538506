import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { describePrintWarning } from '@/components/print/describePrintWarning';
import type { usePrintCheck } from '@/hooks/usePrintCheck';

interface PrintCheckSummaryProps {
  check: ReturnType<typeof usePrintCheck>;
  onReview(): void;
  onEdit(): void;
}

export function PrintCheckSummary({
  check: { status, isBlank, warnings },
  onReview,
  onEdit,
}: PrintCheckSummaryProps) {
  const { t } = useTranslation();
  if (status === 'checking') {
    return (
      <Notice
        icon={ScanSearch}
        title={t('commerce.proof.checking')}
        message={t('commerce.proof.checkScope')}
      />
    );
  }
  if (isBlank) {
    return (
      <Notice
        tone="danger"
        title={t('commerce.proof.blank')}
        message={t('commerce.errors.render_blank')}
        action={{ label: t('commerce.proof.edit'), onPress: onEdit }}
      />
    );
  }
  if (warnings.length > 0) {
    const titles = new Set(warnings.map(warning => describePrintWarning(t, warning).title));
    return (
      <Notice
        tone="warning"
        title={t('commerce.proof.warningCount', { count: warnings.length })}
        message={[...titles].join('\n')}
        action={{ label: t('commerce.proof.review'), onPress: onReview }}
      />
    );
  }
  return (
    <Notice
      tone="success"
      title={t('commerce.proof.passed')}
      message={t('commerce.proof.checkScope')}
    />
  );
}
