import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressMeter } from '@/components/common/ProgressMeter';
import { ThemedText } from '@/components/common/ThemedText';
import { UploadPhaseIcon } from '@/components/images/UploadPhaseIcon';
import { useUploadStatus } from '@/hooks/useUploadStatus';
import type { QueuedUpload } from '@/sync/UploadQueue';
import { createThemedStyles, radii, spacing } from '@/theme';

const MIN_VISIBLE_FRACTION = 0.1;

/** The progress or problem of a queued file, along the bottom of its tile. */
export function UploadStatusBar({ entry }: { entry: QueuedUpload }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { phase, fraction } = useUploadStatus(entry);
  return (
    <View style={styles.bar}>
      {phase === 'uploading' || phase === 'converting' ? (
        <View style={styles.meter}>
          <ProgressMeter
            fraction={Math.max(MIN_VISIBLE_FRACTION, fraction)}
            label={t(`images.phases.${phase}`)}
          />
        </View>
      ) : (
        <>
          <UploadPhaseIcon phase={phase} size={12} />
          <ThemedText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.1}>
            {t(`images.library.badges.${phase}`)}
          </ThemedText>
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    position: 'absolute',
    left: spacing.xs,
    right: spacing.xs,
    bottom: spacing.xs,
    height: 20,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceCard,
  },
  meter: { flex: 1, marginHorizontal: spacing.sm },
}));
