import type { Layer } from '@surimono/document';
import type { PrintWarning } from '@surimono/preflight';
import PaintBucket from 'lucide-react-native/icons/paint-bucket';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { ThemedText } from '@/components/common/ThemedText';
import { Touchable } from '@/components/common/Touchable';
import { LayerThumbnail } from '@/components/rendering/LayerThumbnail';
import { useLayerName } from '@/hooks/useLayerName';
import { createThemedStyles, radii, spacing, TOUCH_TARGET_SIZE } from '@/theme';
import { describePrintWarning } from './describePrintWarning';

export interface PrintWarningActions {
  /** Without it, no fix is offered. */
  onFix?(warning: PrintWarning): void;
  isFixDisabled?: boolean;
  onSelectLayer?(layerId: string): void;
}

interface PrintWarningRowProps extends PrintWarningActions {
  warning: PrintWarning;
  /** Undefined for the background. */
  layer: Layer | undefined;
  hasDivider: boolean;
}

export function PrintWarningRow({
  warning,
  layer,
  hasDivider,
  isFixDisabled,
  onFix,
  onSelectLayer,
}: PrintWarningRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const getLayerName = useLayerName();
  const { title, message, fixLabel } = describePrintWarning(t, warning);
  const summary = (
    <>
      <View style={styles.thumbnail}>
        {layer ? (
          <LayerThumbnail layer={layer} size={TOUCH_TARGET_SIZE - spacing.sm} />
        ) : (
          <Icon icon={PaintBucket} />
        )}
      </View>
      <View style={styles.texts}>
        <ThemedText variant="caption" tone="muted" bold numberOfLines={1}>
          {layer ? getLayerName(layer) : t('print.check.background')}
        </ThemedText>
        <ThemedText bold tone="warning">
          {title}
        </ThemedText>
        <ThemedText variant="footnote">{message}</ThemedText>
      </View>
    </>
  );
  return (
    <View role="listitem" style={[styles.row, hasDivider && styles.divider]}>
      {layer && onSelectLayer ? (
        <Touchable
          accessibilityHint={t('print.check.selectLayer')}
          onPress={() => onSelectLayer(layer.id)}
          style={styles.summary}
        >
          {summary}
        </Touchable>
      ) : (
        <View style={styles.summary}>{summary}</View>
      )}
      {onFix && warning.fix && (
        <Button
          compact
          variant="tonal"
          icon={WandSparkles}
          label={fixLabel}
          disabled={isFixDisabled}
          onPress={() => onFix(warning)}
          style={styles.fix}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { gap: spacing.sm },
  divider: {
    marginTop: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.surfaceControl,
  },
  summary: { flexDirection: 'row', gap: spacing.md },
  thumbnail: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: `${colors.textMuted}40`,
  },
  texts: { flex: 1 },
  fix: { alignSelf: 'flex-start', marginLeft: TOUCH_TARGET_SIZE + spacing.md },
}));
