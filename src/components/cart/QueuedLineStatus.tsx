import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '@/components/common/Notice';
import { ProgressMeter } from '@/components/common/ProgressMeter';
import { ThemedText } from '@/components/common/ThemedText';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { QueuedLine } from '@/hooks/useQueuedLines';
import { OutdatedProofNotice } from './OutdatedProofNotice';

/** Says why an approved line is not on the server yet. */
export function QueuedLineStatus({ line: { payload, refusal } }: { line: QueuedLine }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const { uploads } = useWorkspace();
  const sentFraction = useStore(uploads.progressStore, fractions => fractions[payload.renderRef]);

  if (refusal?.code === 'render_outdated') {
    return <OutdatedProofNotice designId={payload.designId} variantId={payload.variant.id} />;
  }
  if (refusal) {
    return (
      <Notice tone="danger" title={t('commerce.cart.refused')} message={getErrorMessage(refusal)} />
    );
  }
  if (!isOnline) {
    return (
      <Notice
        icon={CloudOff}
        title={t('commerce.cart.waiting')}
        message={t('commerce.cart.waitingMessage')}
      />
    );
  }
  return (
    <>
      <ThemedText variant="footnote" tone="muted">
        {t('commerce.cart.sending')}
      </ThemedText>
      <ProgressMeter label={t('commerce.cart.sending')} fraction={sentFraction ?? 0} />
    </>
  );
}
