import { colorFamilySchema, orientationSchema, type AssetQuery } from '@surimono/contracts/assets';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { SectionHeading } from '@/components/common/SectionHeading';
import { Sheet } from '@/components/common/Sheet';
import { spacing } from '@/theme';
import { ColorFamilyChip } from './ColorFamilyChip';
import { OrientationChip } from './OrientationChip';

export type PhotoFilters = Pick<AssetQuery, 'orientation' | 'color'>;

interface PhotoFilterSheetProps {
  visible: boolean;
  filters: PhotoFilters;
  onChange(filters: PhotoFilters): void;
  onClose(): void;
}

export function PhotoFilterSheet({ visible, filters, onChange, onClose }: PhotoFilterSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      visible={visible}
      title={t('catalog.filters.title')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <View style={styles.section}>
        <SectionHeading title={t('catalog.filters.orientation')} />
        <View style={styles.chips}>
          {orientationSchema.options.map(option => (
            <OrientationChip
              key={option}
              orientation={option}
              selected={option === filters.orientation}
              onChange={orientation => onChange({ ...filters, orientation })}
            />
          ))}
        </View>
      </View>
      <View style={styles.section}>
        <SectionHeading title={t('catalog.filters.color')} />
        <View style={styles.chips}>
          {colorFamilySchema.options.map(option => (
            <ColorFamilyChip
              key={option}
              color={option}
              selected={option === filters.color}
              onChange={color => onChange({ ...filters, color })}
            />
          ))}
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
