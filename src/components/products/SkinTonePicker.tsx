import { SKIN_TONES } from '@surimono/mockups';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ColorSwatch } from '@/components/common/ColorSwatch';
import { useSkinTone } from '@/hooks/useSkinTone';
import { spacing } from '@/theme';

/** Chooses the skin tone of every tattoo sticker mock-up. */
export function SkinTonePicker() {
  const { t } = useTranslation();
  const [selectedTone, updateSkinTone] = useSkinTone();
  return (
    <View role="radiogroup" aria-label={t('print.product.skinTone')} style={styles.row}>
      {SKIN_TONES.map((tone, index) => (
        <ColorSwatch
          key={tone}
          color={tone}
          label={t('print.product.skinToneOption', { number: index + 1 })}
          isSelected={tone === selectedTone}
          onPress={() => updateSkinTone(() => tone)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
