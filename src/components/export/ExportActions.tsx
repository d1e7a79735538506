import type { DesignDocument } from '@surimono/document';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { PermissionSheet } from '@/components/common/PermissionSheet';
import { ProgressMeter } from '@/components/common/ProgressMeter';
import { ThemedText } from '@/components/common/ThemedText';
import { useShowToast } from '@/contexts/ToastContext';
import { useDesignExport, type ExportDestination } from '@/hooks/useDesignExport';
import { useRenderErrorMessage } from '@/hooks/useRenderErrorMessage';
import type { ExportSettings } from '@/rendering/DesignRenderer';
import { spacing } from '@/theme';

interface ExportActionsProps {
  document: DesignDocument;
  title: string;
  settings: ExportSettings;
}

/** Save and Share, with the progress or failure of the render. */
export function ExportActions({ document, title, settings }: ExportActionsProps) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const getErrorMessage = useRenderErrorMessage();
  const { mutation, progress } = useDesignExport(document, title, settings);

  const getButtonProps = (destination: ExportDestination) => ({
    disabled: mutation.isPending,
    loading: mutation.isPending && mutation.variables === destination,
    style: styles.button,
    onPress: () =>
      mutation.mutate(destination, {
        onSuccess: outcome =>
          outcome === 'saved' && showToast({ tone: 'success', message: t('output.saved') }),
      }),
  });

  return (
    <>
      {progress !== null && (
        <View style={styles.progress}>
          <ThemedText variant="footnote" tone="muted">
            {t('output.rendering')}
          </ThemedText>
          <ProgressMeter fraction={progress} label={t('output.rendering')} />
        </View>
      )}
      {mutation.isError && <Notice tone="danger" message={getErrorMessage(mutation.error)} />}
      <View style={styles.row}>
        <Button
          variant="tonal"
          icon={Share}
          label={t('output.share')}
          {...getButtonProps('shareSheet')}
        />
        <Button icon={Download} label={t('output.save')} {...getButtonProps('photoLibrary')} />
      </View>
      <PermissionSheet
        kind="savePhotos"
        visible={mutation.data === 'denied'}
        onClose={mutation.reset}
      />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.xs, paddingBottom: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
});
