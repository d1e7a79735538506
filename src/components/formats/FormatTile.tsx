import {
  CUSTOM_FORMAT_KEY,
  MAX_CUSTOM_SIDE_PX,
  MIN_CUSTOM_SIDE_PX,
  type Format,
} from '@surimono/contracts/formats';
import Scaling from 'lucide-react-native/icons/scaling';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { ThemedText } from '@/components/common/ThemedText';
import { Touchable } from '@/components/common/Touchable';
import { useLocale } from '@/i18n/useLocale';
import { createThemedStyles, getToneTint, spacing } from '@/theme';

const OUTLINE_MAX_WIDTH = 96;
const OUTLINE_MAX_HEIGHT = 60;

export function FormatTile({ format, onPress }: { format: Format; onPress(): void }) {
  const { t } = useTranslation();
  const { getName } = useLocale();
  const styles = useStyles();
  const { widthPx: width, heightPx: height } = format;
  const isCustom = format.key === CUSTOM_FORMAT_KEY;
  const scale = Math.min(OUTLINE_MAX_WIDTH / width, OUTLINE_MAX_HEIGHT / height);
  return (
    <Touchable onPress={onPress} style={styles.cell}>
      <Card style={styles.card}>
        <View style={styles.stage}>
          <View
            style={[
              styles.outline,
              isCustom && styles.customOutline,
              { width: width * scale, height: height * scale },
            ]}
          >
            {isCustom && <Icon icon={Scaling} tone="accent" />}
          </View>
        </View>
        <ThemedText bold centered>
          {getName(format)}
        </ThemedText>
        <ThemedText variant="footnote" tone="muted" tabular centered>
          {isCustom
            ? t('browse.formats.customRange', {
                minimum: MIN_CUSTOM_SIDE_PX,
                maximum: MAX_CUSTOM_SIDE_PX,
              })
            : t('browse.formats.pixelSize', { width, height })}
        </ThemedText>
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  cell: { flexGrow: 1, flexBasis: 136 },
  card: { flexGrow: 1, gap: 0, paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
  stage: {
    height: OUTLINE_MAX_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: spacing.sm,
  },
  outline: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 5,
    borderWidth: 1.5,
    borderColor: colors.accentText,
    backgroundColor: getToneTint(colors, 'accent'),
  },
  customOutline: { borderStyle: 'dashed' },
}));
