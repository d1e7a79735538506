import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionHeading } from '@/components/common/SectionHeading';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { SwitchField } from '@/components/common/SwitchField';
import { ThemedText } from '@/components/common/ThemedText';
import type { ExportSettings } from '@/rendering/DesignRenderer';
import { spacing } from '@/theme';

const FORMATS = ['png', 'jpeg'] as const;

interface ExportOptionsProps {
  settings: ExportSettings;
  onChange(settings: ExportSettings): void;
}

export function ExportOptions({ settings, onChange }: ExportOptionsProps) {
  const { t } = useTranslation();
  const supportsAlpha = settings.format === 'png';
  return (
    <>
      <View style={styles.section}>
        <SectionHeading title={t('output.fileType')} />
        <SegmentedControl
          options={FORMATS.map(value => ({ value, label: t(`output.formats.${value}`) }))}
          value={settings.format}
          onChange={format => onChange({ ...settings, format })}
        />
        <ThemedText variant="footnote" tone="muted">
          {t(`output.formatHints.${settings.format}`)}
        </ThemedText>
      </View>
      <SwitchField
        label={t('output.transparent')}
        description={t(`output.transparentHints.${settings.format}`)}
        value={supportsAlpha && settings.transparent}
        disabled={!supportsAlpha}
        onChange={transparent => onChange({ ...settings, transparent })}
      />
    </>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
