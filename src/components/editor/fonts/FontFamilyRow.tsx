import type { FontFamily, FontPreview } from '@surimono/fonts';
import Check from 'lucide-react-native/icons/check';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { ThemedText } from '@/components/common/ThemedText';
import { Touchable } from '@/components/common/Touchable';
import { useLocale } from '@/i18n/useLocale';
import { CONTROL_HEIGHT, spacing } from '@/theme';
import { FontNamePreview } from './FontNamePreview';

interface FontFamilyRowProps {
  family: FontFamily;
  /** Without it, the name is shown in the system font. */
  preview: FontPreview | undefined;
  isSelected: boolean;
  isStarred: boolean;
  isJapaneseText: boolean;
  onSelect(): void;
  onToggleStar(): void;
}

export function FontFamilyRow({
  family,
  preview,
  isSelected,
  isStarred,
  isJapaneseText,
  onSelect,
  onToggleStar,
}: FontFamilyRowProps) {
  const { t } = useTranslation();
  const { getName, language } = useLocale();
  const name = getName(family);
  const tone = isSelected ? 'accent' : 'primary';
  const captions = [
    // The preview of a Japanese family shows its Japanese name.
    family.isJapanese && language !== 'ja' && family.name,
    isJapaneseText && !family.isJapanese && t('text.fonts.latinOnly'),
    family.faces.length > 1 && t('text.fonts.styleCount', { count: family.faces.length }),
  ].filter(caption => caption !== false);

  return (
    <View style={styles.row}>
      <Touchable
        role="radio"
        aria-label={name}
        aria-checked={isSelected}
        onPress={() => onSelect()}
        style={styles.choice}
      >
        <View style={styles.name}>
          {preview ? (
            <FontNamePreview preview={preview} tone={tone} />
          ) : (
            <ThemedText tone={tone} numberOfLines={1}>
              {name}
            </ThemedText>
          )}
        </View>
        <View style={styles.captions}>
          {captions.map(caption => (
            <ThemedText key={caption} variant="caption" tone="muted" numberOfLines={1}>
              {caption}
            </ThemedText>
          ))}
        </View>
        {isSelected && <Icon icon={Check} tone="accent" size={18} />}
      </Touchable>
      <IconButton
        role="checkbox"
        aria-checked={isStarred}
        icon={Star}
        iconSize={18}
        iconFilled={isStarred}
        tone={isStarred ? 'accent' : 'muted'}
        label={t('text.fonts.star', { name })}
        onPress={onToggleStar}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  choice: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
  },
  name: { flex: 1 },
  captions: { maxWidth: '40%', alignItems: 'flex-end' },
});
