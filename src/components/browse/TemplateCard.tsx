import type { Template } from '@surimono/contracts/templates';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ThemedText } from '@/components/common/ThemedText';
import { Touchable } from '@/components/common/Touchable';
import { useLocale } from '@/i18n/useLocale';
import { useAppNavigation } from '@/navigation/routes';
import { createThemedStyles, getToneTint, radii, TOUCH_TARGET_SIZE } from '@/theme';
import { ArtworkTile } from './ArtworkTile';

export function TemplateCard({ template, width }: { template: Template; width?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const title = useLocale().selectText(template.title, template.titleJa);
  return (
    <Touchable
      aria-label={title}
      onPress={() => navigation.push('TemplateDetail', { templateId: template.id })}
      style={[styles.card, { width }]}
    >
      <ArtworkTile
        subject={template}
        mediaRef={template.previewPath}
        placeholderColor={template.dominantColor}
      />
      <View style={styles.caption}>
        {template.isNew && (
          <View style={styles.badge}>
            <ThemedText variant="caption" bold tone="accent">
              {t('browse.template.isNew')}
            </ThemedText>
          </View>
        )}
        <ThemedText variant="footnote" numberOfLines={1} style={styles.title}>
          {title}
        </ThemedText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { minHeight: TOUCH_TARGET_SIZE, gap: 6 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  badge: {
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: getToneTint(colors, 'accent'),
  },
  title: { flex: 1 },
}));
