import { CUSTOM_FORMAT_KEY, type Format } from '@surimono/contracts/formats';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FormatChoice } from '@/hooks/useDesignCreation';
import { useLocale } from '@/i18n/useLocale';
import { spacing } from '@/theme';
import { CustomSizeSheet } from './CustomSizeSheet';
import { FormatTile } from './FormatTile';

export function DigitalFormatGrid({
  formats,
  onSelect,
}: {
  formats: Format[];
  onSelect(choice: FormatChoice): void;
}) {
  const { getName } = useLocale();
  const [customFormat, setCustomFormat] = useState<Format>();
  return (
    <View style={styles.grid}>
      {formats
        .filter(format => format.kind === 'digital')
        .map(format => (
          <FormatTile
            key={format.id}
            format={format}
            onPress={() =>
              format.key === CUSTOM_FORMAT_KEY
                ? setCustomFormat(format)
                : onSelect({ format, title: getName(format) })
            }
          />
        ))}
      <CustomSizeSheet
        visible={customFormat !== undefined}
        onClose={() => setCustomFormat(undefined)}
        onSubmit={customSize => {
          if (customFormat) {
            setCustomFormat(undefined);
            onSelect({
              format: customFormat,
              customSize,
              title: `${getName(customFormat)} ${customSize.width}×${customSize.height}`,
            });
          }
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
