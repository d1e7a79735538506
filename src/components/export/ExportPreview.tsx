import type { DesignDocument } from '@surimono/document';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, PixelRatio, StyleSheet, View } from 'react-native';
import { Notice } from '@/components/common/Notice';
import { Skeleton } from '@/components/common/Skeleton';
import { ThemedText } from '@/components/common/ThemedText';
import { Checkerboard } from '@/components/rendering/Checkerboard';
import { useRenderedImage, type ImageRender } from '@/hooks/useRenderedImage';
import { useRenderErrorMessage } from '@/hooks/useRenderErrorMessage';
import { getExportContent, type ExportSettings } from '@/rendering/DesignRenderer';
import { createThemedStyles, radii, spacing } from '@/theme';

const PREVIEW_SIDE = 400;

interface ExportPreviewProps {
  document: DesignDocument;
  settings: ExportSettings;
}

/** The image as it will be exported, as large as the free space allows. */
export function ExportPreview({ document, settings }: ExportPreviewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const getErrorMessage = useRenderErrorMessage();
  const [area, setArea] = useState({ width: 0, height: 0 });
  const { uri, error, retry } = useRenderedImage(
    useCallback<ImageRender>(
      (renderer, signal) => {
        const { document: content, matteColor } = getExportContent(document, settings);
        const maxSidePx = PixelRatio.getPixelSizeForLayoutSize(PREVIEW_SIDE);
        return renderer.renderDataUri(content, { matteColor, maxSidePx, signal });
      },
      [document, settings],
    ),
  );
  const { width, height } = document;
  const scale = Math.min(area.width / width, area.height / height);
  const size = { width: Math.round(width * scale), height: Math.round(height * scale) };

  return (
    <View style={styles.stage}>
      <View style={styles.area} onLayout={event => setArea(event.nativeEvent.layout)}>
        {error ? (
          <Notice
            tone="warning"
            message={getErrorMessage(error)}
            action={{ label: t('common.retry'), onPress: retry }}
          />
        ) : (
          <View style={[StyleSheet.absoluteFill, styles.center]}>
            {uri === undefined ? (
              <Skeleton {...size} radius={0} />
            ) : (
              <View accessible role="img" aria-label={t('output.preview')} style={styles.sheet}>
                <Checkerboard />
                <Image source={{ uri }} resizeMode="stretch" fadeDuration={0} style={size} />
              </View>
            )}
          </View>
        )}
      </View>
      <ThemedText variant="footnote" tone="muted" centered tabular>
        {t('output.pixelSize', { width, height })}
      </ThemedText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  stage: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceCard,
  },
  area: { flexGrow: 1, minHeight: 150, justifyContent: 'center' },
  center: { alignItems: 'center', justifyContent: 'center' },
  sheet: { boxShadow: '0 2px 12px #00000029' },
}));
