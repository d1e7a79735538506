import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Notice } from '@/components/common/Notice';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useShowError } from '@/hooks/useShowError';
import { isPendingImage } from '@/sync/UploadQueue';
import { spacing } from '@/theme';

/** Offers to repeat failed uploads now, instead of after the queue's backoff. */
export function UploadFailureNotice() {
  const { t } = useTranslation();
  const { uploads } = useWorkspace();
  const showError = useShowError();
  const isOnline = useIsOnline();
  const failures = useStore(uploads.failureStore);
  const fractions = useStore(uploads.progressStore);
  const hasFailure = useStore(uploads.store, entries =>
    entries.some(
      entry => isPendingImage(entry) && failures[entry.localRef] && !fractions[entry.localRef],
    ),
  );
  if (!isOnline || !hasFailure) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      message={t('images.library.failure')}
      action={{
        label: t('common.retry'),
        onPress: () => uploads.sendPendingImages().catch(showError),
      }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: spacing.xs } });
