import type { ProductAppearance } from '@surimono/mockups';
import { VIEWER_HTML } from '@surimono/mockups/viewer';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Spinner } from '@/components/common/Spinner';
import { ThemedText } from '@/components/common/ThemedText';
import { usePlatform } from '@/contexts/PlatformContext';
import { createThemedStyles, radii, spacing, TOUCH_TARGET_SIZE, useTheme } from '@/theme';
import type { Viewer } from './useViewer';

const VIEWER_SOURCE = { html: VIEWER_HTML };
const SIDE_AZIMUTHS = { front: 0, angle: 35, side: 90, back: 180 };
const SIDES = ['front', 'angle', 'side', 'back'] as const;
/** The stage continues under the rounded corners of the card below it. */
const CARD_OVERLAP = radii.sheet;
const TOP_INSET = spacing.lg;
const BOTTOM_INSET = CARD_OVERLAP + TOUCH_TARGET_SIZE;

interface ViewerStageProps {
  viewer: Viewer;
  label: string;
  appearance: ProductAppearance;
  artworkUri: string | undefined;
}

/** The 3D viewer page, with shortcuts to each side of the product. */
export function ViewerStage({ viewer, label, appearance, artworkUri }: ViewerStageProps) {
  const { t } = useTranslation();
  const { WebView } = usePlatform();
  const { isDark } = useTheme();
  const styles = useStyles();
  const { loadCount, sendCommand } = viewer;

  useEffect(() => {
    if (loadCount > 0) {
      sendCommand({ type: 'setStage', isDark, topInset: TOP_INSET, bottomInset: BOTTOM_INSET });
    }
  }, [loadCount, sendCommand, isDark]);
  useEffect(() => {
    if (loadCount > 0) {
      sendCommand({ type: 'setProduct', appearance });
    }
  }, [loadCount, sendCommand, appearance]);
  useEffect(() => {
    if (loadCount > 0 && artworkUri) {
      sendCommand({ type: 'setArtwork', dataUri: artworkUri });
    }
  }, [loadCount, sendCommand, artworkUri]);

  return (
    <View style={styles.stage}>
      <WebView
        {...viewer.webViewProps}
        source={VIEWER_SOURCE}
        accessibilityLabel={label}
        scrollEnabled={false}
      />
      {viewer.status === 'rendered' ? (
        <View style={styles.overlay}>
          <ThemedText variant="caption" centered style={styles.hint}>
            {t('print.preview.hint')}
          </ThemedText>
          <SegmentedControl
            options={SIDES.map(side => ({
              value: String(SIDE_AZIMUTHS[side]),
              label: t(`print.preview.sides.${side}`),
            }))}
            value={String(viewer.azimuthDegrees)}
            onChange={degrees => sendCommand({ type: 'setAzimuth', degrees: Number(degrees) })}
            style={styles.sides}
          />
        </View>
      ) : (
        <View aria-busy style={styles.cover}>
          <Spinner size="large" />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  stage: { flex: 1, marginBottom: -CARD_OVERLAP },
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.sm,
    paddingBottom: CARD_OVERLAP + spacing.sm,
    pointerEvents: 'box-none',
  },
  hint: { opacity: 0.8, pointerEvents: 'none' },
  sides: { width: 272 },
  cover: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceControl,
  },
}));
