import type { PhotoAsset } from '@surimono/contracts/assets';
import { MM_PER_INCH } from '@surimono/document';
import { MIN_IMAGE_DPI } from '@surimono/preflight';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Printer from 'lucide-react-native/icons/printer';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { StatusPill } from '@/components/common/StatusPill';
import { ThemedText } from '@/components/common/ThemedText';
import { useShowError } from '@/hooks/useShowError';
import { useLocale } from '@/i18n/useLocale';
import { spacing } from '@/theme';

function getSharpLengthMm(lengthPx: number): number {
  return Math.floor((lengthPx * MM_PER_INCH) / MIN_IMAGE_DPI);
}

export function PhotoDetails({ photo, isForPrint }: { photo: PhotoAsset; isForPrint: boolean }) {
  const { t } = useTranslation();
  const { getName } = useLocale();
  const showError = useShowError();
  const { widthPx, heightPx, license, sourceUrl } = photo;
  const byline = [photo.creator, photo.provider].filter(Boolean).join(' · ');
  return (
    <View style={styles.details}>
      <View style={styles.row}>
        <View style={styles.text}>
          <ThemedText role="heading" variant="headline" numberOfLines={1}>
            {getName(photo)}
          </ThemedText>
          {byline !== '' && (
            <ThemedText variant="footnote" tone="muted" numberOfLines={1}>
              {byline}
            </ThemedText>
          )}
        </View>
        {sourceUrl !== null && (
          <IconButton
            role="link"
            icon={ExternalLink}
            iconSize={18}
            variant="tonal"
            label={t('catalog.photos.viewSource')}
            onPress={() => Linking.openURL(sourceUrl).catch(showError)}
          />
        )}
      </View>
      <View style={[styles.row, styles.pills]}>
        <StatusPill label={t('browse.formats.pixelSize', { width: widthPx, height: heightPx })} />
        {license !== null && <StatusPill label={license} />}
        {photo.credit !== null && (
          <StatusPill tone="info" label={t('catalog.photos.creditRequired')} />
        )}
      </View>
      {isForPrint && (
        <View style={styles.row}>
          <Icon icon={Printer} tone="muted" size={16} />
          <ThemedText variant="footnote" style={styles.text}>
            {t('catalog.photos.sharpPrintSize', {
              w: getSharpLengthMm(widthPx),
              h: getSharpLengthMm(heightPx),
            })}
          </ThemedText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm, marginBottom: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  pills: { flexWrap: 'wrap' },
  text: { flex: 1 },
});
